const ES_MODULES = '@reduxjs/toolkit|immer|react-redux|intl-pluralrules';

function project(platform, testMatch) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [ignored, ...others] = transformIgnorePatterns;
  const findTransform = (file) =>
    Object.entries(transform).find(([pattern]) => RegExp(pattern).test(file));
  const [scripts, [babelJest, babelOptions]] = findTransform('a.jsx');
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: [`<rootDir>/${testMatch}`],
    testPathIgnorePatterns: ['/test/(backend|backoffice|release)/'],
    setupFiles: ['<rootDir>/test/support/setupJest.js'],
    transform: {
      // Metro turns import() into a require; Jest needs to be told to.
      [scripts]: [
        babelJest,
        { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
      ],
      '\\.ogg$': findTransform('a.m4a')[1],
    },
    transformIgnorePatterns: [ignored.replace('(?!(', `(?!(${ES_MODULES}|`), ...others],
  };
}

module.exports = {
  projects: [project('android', 'test/**/*.test.js?(x)'), project('ios', 'test/entry.test.jsx')],
  testTimeout: 60000,
};
