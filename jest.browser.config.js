const { projects } = require('./jest.config');

module.exports = {
  ...projects.find((project) => project.displayName === 'node'),
  displayName: 'browser',
  testMatch: ['<rootDir>/tests/browser/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout: 600_000,
  maxWorkers: 1,
};
