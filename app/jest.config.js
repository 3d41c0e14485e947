const path = require('node:path');

const lucideIcon = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons/$1.js');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  moduleNameMapper: { '^lucide-react-native/icons/(.*)$': lucideIcon },
});

// A file's first test also pays for transforming React Native.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
