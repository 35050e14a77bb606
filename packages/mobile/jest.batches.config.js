// Jest loads React Native and the app anew for each test file. `npm test` runs
// the files in two batches instead, so that each worker loads them once.
module.exports = {
  ...require('./jest.config'),
  testMatch: ['<rootDir>/jest/batches/*.test.js'],
};
