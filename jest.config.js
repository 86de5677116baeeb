// The tests are ES modules: run Jest with NODE_OPTIONS=--experimental-vm-modules.
export default {
    roots: ['<rootDir>/backend', '<rootDir>/common'],
    testMatch: ['**/tests/**/*.test.js'],
    // These need a real PostgreSQL, which scripts/withPostgres.js provides.
    testPathIgnorePatterns: process.env.TEST_DATABASE_URL ? [] : ['/tests/postgres/'],
    transform: {},
    testTimeout: 60_000,
};
