export default {
    roots: ['<rootDir>/backend', '<rootDir>/common'],
    testMatch: ['**/tests/**/*.test.js'],
    transform: {},
};
