const writtenInFlow = ['react-native', '@react-native', '@react-native-community'];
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
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests/native'],
    testMatch: ['**/*.test.tsx'],
    // Babel would take a minute over all of it, so it gets only what esbuild cannot read.
    transform: {
      [`^(?!.*/node_modules/(${writtenInFlow.join('|')})/).*\\.[jt]sx?$`]: [
        '<rootDir>/tests/native/support/esbuild-transformer.js',
        { platform },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${publishedAsSource.join('|')})`, '/Renderer/implementations/'],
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
