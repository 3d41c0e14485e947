const path = require('node:path');

const lucideIcon = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons/$1.js');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  // The sheet's worklets work only when Babel makes them from its source, as it does under Metro.
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map(
    (pattern) => pattern.replace('|react-native|', '|react-native|@gorhom|'),
  ),
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': lucideIcon,
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    // Metro finds a picture's density by itself.
    '^\\./(\\w+_\\d+_\\d)\\.png$': './$1@3x.png',
  },
});

// A file's first test also pays for transforming React Native.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
