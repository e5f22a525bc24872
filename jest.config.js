const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'react-error-boundary',
  'uuid',
];

function createProject(platform, roots) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelTransformer] = Object.values(preset.transform).filter((transformer) => transformer[0] === 'babel-jest');
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots,
    resolver: '<rootDir>/test/resolver.js',
    transform: { '\\.mjs$': babelTransformer },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      // The browser build of axios needs XMLHttpRequest.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  // Only the device services differ between the platforms.
  projects: [
    createProject('ios', ['<rootDir>/src', '<rootDir>/test']),
    createProject('android', ['<rootDir>/src/services']),
  ],
  maxWorkers: '100%',
  testTimeout: 60_000,
};
