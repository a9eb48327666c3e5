const preset = require('jest-expo/android/jest-preset');

const [ignored, ...others] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo/android',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.js?(x)'],
  testPathIgnorePatterns: ['/test/backend/', '/test/backoffice/'],
  setupFiles: ['<rootDir>/test/support/setupJest.js'],
  transformIgnorePatterns: [
    ignored.replace('(?!(', '(?!(@reduxjs/toolkit|immer|react-redux|intl-pluralrules|'),
    ...others,
  ],
  testTimeout: 60000,
};
