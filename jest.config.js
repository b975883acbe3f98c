module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/{__tests__,rules,src}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
  testTimeout: 60000,
  // These packages ship untranspiled code.
  transformIgnorePatterns: [
    'node_modules/(?!(jest-)?@?react-native|@?expo|@react-navigation|@notifee|@gorhom|@reduxjs|react-redux|immer|standard-navigation)',
  ],
};
