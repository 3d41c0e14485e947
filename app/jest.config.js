const path = require('node:path');

const lucideIcon = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons/$1.js');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  transform: { '\\.[jt]sx?$': ['<rootDir>/testing/transformer.js', { platform }] },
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

module.exports = {
  projects: [project('ios'), project('android')],
  // A file's first test also pays for compiling React Native, beside the other steps' builds.
  testTimeout: 300_000,
  // A second worker would compile all of it again.
  maxWorkers: 1,
  workerIdleMemoryLimit: '1.5GB',
};
