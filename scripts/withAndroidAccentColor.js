const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

/**
 * A config plugin that gives Android's date and time dialogs `primaryColor` instead of the default teal. The picker
 * library's own plugin would force a light dialog in dark mode.
 */
module.exports = function withAndroidAccentColor(config) {
  return withAndroidStyles(config, (stylesConfig) => {
    stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    });
    return stylesConfig;
  });
};
