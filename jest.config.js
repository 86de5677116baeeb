// The tests are ES modules: run Jest with NODE_OPTIONS=--experimental-vm-modules.
export default {
    roots: ['<rootDir>/backend', '<rootDir>/common'],
    testMatch: ['**/tests/**/*.test.js'],
    // Each run leaves out the other engine's own tests. scripts/withPostgres.js sets the variable.
    testPathIgnorePatterns: [process.env.TEST_DATABASE_URL ? '/host/embedded' : '/tests/postgres/'],
    transform: {},
    testTimeout: 60_000,
};
