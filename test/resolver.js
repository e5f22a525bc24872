const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

/** Packages that talk to the fake server need their Node builds, which the react-native export condition hides. */
const NODE_PACKAGE_PATTERN = /(^|node_modules\/)(socket\.io|engine\.io|ws|express|axios)/;

module.exports = (request, options) =>
  NODE_PACKAGE_PATTERN.test(request) || NODE_PACKAGE_PATTERN.test(options.basedir)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForReactNative(request, options);
