const path = require('node:path');

const lucideIcon = path.join(path.dirname(require.resolve('lucide-react-native')), 'icons/$1.js');

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$': lucideIcon,
    // Metro finds a picture's density by itself.
    '^\\./(\\w+_\\d+_\\d)\\.png$': './$1@3x.png',
  },
});

// A file's first test also pays for transforming React Native.
module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
