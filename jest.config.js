const scripts = '\\.[jt]sx?$';
const publishedAsSource = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  'nativewind',
  'standard-navigation',
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform[scripts];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/native'],
    testMatch: ['**/*.test.tsx'],
    // Metro understands import(), and Jest's module system does not.
    transform: { [scripts]: [transformer, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }] },
    transformIgnorePatterns: [`/node_modules/(?!${publishedAsSource.join('|')})`],
    moduleNameMapper: {
      '^@shared/(.*)$': '<rootDir>/shared/$1',
      '^@/(.*)$': '<rootDir>/$1',
      // Jest has no XMLHttpRequest, so requests go out through Node.
      '^axios$': require.resolve('axios'),
    },
    setupFilesAfterEnv: ['<rootDir>/tests/native/support/set-up.ts'],
  };
}

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000, maxWorkers: 2 };
