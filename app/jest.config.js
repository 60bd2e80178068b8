// jest-expo's own list, and the libraries here that ship only as ES modules.
const NEEDS_BABEL = [
  '\\.pnpm',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@noble',
  '@shopify',
  '@gorhom',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.js?(x)'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${NEEDS_BABEL.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
});

// The first test of a file also pays for compiling React Native.
module.exports = { testTimeout: 120_000, projects: [project('android'), project('ios')] };
