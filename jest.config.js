export default {
    roots: ['<rootDir>/backend', '<rootDir>/common'],
    testMatch: ['**/tests/**/*.test.js'],
    // Each run leaves out the other engine's own tests. scripts/withPostgres.js sets the variable.
    testPathIgnorePatterns: [process.env.TEST_DATABASE_URL ? '/host/embedded' : '/tests/postgres/'],
    runner: '<rootDir>/backend/tests/support/jestRunner.js',
    transform: {},
    testTimeout: 60_000,
};
