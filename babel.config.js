module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper's root import, so that a release bundles only the components that the app uses.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
