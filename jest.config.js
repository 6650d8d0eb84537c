// West of Greenwich, so that a calendar date which passes through UTC shows up as the wrong day.
process.env.TZ = 'America/Toronto';

module.exports = {
  // The first render of a file also compiles React Native.
  testTimeout: 120_000,
  // Jest would leave one of two cores idle.
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/src/testing/setup.ts'],
    clearMocks: true,
  })),
};
