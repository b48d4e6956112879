const plainNode = (name) => ({
  displayName: name,
  testEnvironment: 'node',
  testMatch: [`<rootDir>/test/${name}/**/*.test.js`],
  setupFiles: ['<rootDir>/test/seed.js'],
});

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.{js,jsx}'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [plainNode('unit'), plainNode('build'), phone('ios'), phone('android')],
};
