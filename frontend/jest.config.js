const path = require('node:path');

const ROOT = path.resolve(__dirname, '..');

// These publish only ES modules or untranspiled source.
const UNBUILT = [
    '@?react-native',
    '@?expo',
    '@react-navigation',
    '@shopify/flash-list',
    '@reduxjs',
    'standard-navigation',
    'immer',
    'mediabunny',
    'p-limit',
    'yocto-queue',
    'react-freeze',
    'react-redux',
    'react-error-boundary',
    'thumbhash',
    'uuid',
];

const transform = { '\\.[cm]?[jt]sx?$': require.resolve('./tests/support/jest/transform') };
const testEnvironment = require.resolve('./tests/support/jest/environment');

const phoneProject = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/tests/**/*.test.js'],
    testPathIgnorePatterns: ['/tests/live/'],
    transform,
    transformIgnorePatterns: [
        `/node_modules/(?!${UNBUILT.join('|')})`,
        '/react-native-reanimated/plugin/',
    ],
    // Jest adds `.ios` and `.native` itself. The preset's list has them too, and triples the search.
    moduleFileExtensions: ['ts', 'tsx', 'js', 'jsx', 'json'],
    resolver: '<rootDir>/tests/support/jest/resolver.js',
    testEnvironment,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
        '<rootDir>/tests/support/jest/shortcuts.js',
        '<rootDir>/tests/support/jest/platformReads.js',
        '<rootDir>/tests/support/phoneMocks.js',
    ],
});

// The app's store and services in plain Node, against the real server.
const liveProject = {
    displayName: 'live',
    rootDir: ROOT,
    roots: ['<rootDir>/frontend/tests'],
    testMatch: ['**/live/*.test.js'],
    testEnvironment,
    testEnvironmentOptions: { customExportConditions: ['node'] },
    transform,
    transformIgnorePatterns: ['/node_modules/(?!expo/|p-limit/|yocto-queue/)'],
};

module.exports = {
    projects: [phoneProject('ios'), phoneProject('android'), liveProject],
    testTimeout: 120_000,
};
