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

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelTransformer] = Object.values(preset.transform).filter((transformer) => transformer[0] === 'babel-jest');
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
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

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 60_000 };
