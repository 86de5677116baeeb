import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'utils'];
const SERVER_LAYERS = ['routes', 'controllers', 'services', 'models', 'config'];

// A layer may import only the layers after it.
const oneWay = (root, layers) =>
    layers.slice(1).map((layer, index) => ({
        target: `${root}/${layer}`,
        from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
    }));

const zones = [
    ...oneWay('frontend/src', APP_LAYERS),
    ...oneWay('backend', SERVER_LAYERS),
    { target: ['backend/services', 'backend/models', 'backend/config'], from: 'backend/socket' },
    { target: 'common', from: ['backend', 'frontend'] },
    { target: 'backend', from: 'frontend' },
    { target: 'frontend/src', from: 'backend' },
];

const BROWSER_CODE = ['**/*.web.js', 'frontend/src/hooks/browser/**'];

const THEME_MISTAKES = [
    {
        selector:
            'Property[key.name="backgroundColor"] > MemberExpression[object.name="colors"][property.name=/^(primary|error|text|textMuted)$/]',
        message: 'This ink is pale in the dark theme. Fill with navy, danger or charcoal.',
    },
    {
        selector: 'TemplateLiteral > MemberExpression[object.name="colors"]',
        message: 'On a phone a themed colour is not a string. For an outline, use ring(color).',
    },
];

const USE_THE_CLOCK =
    "A device's clock may be wrong. From common/clock.js, take getNow(), or getDeviceTime() for a wait.";

const CLOCK_READS = [
    'MemberExpression[object.name="Date"][property.name="now"]',
    'NewExpression[callee.name="Date"][arguments.length=0]',
    'ImportDeclaration[source.value=/^date-fns.*(Now|Today|Tomorrow|Yesterday|isThis|isPast|isFuture)/]',
];

export default [
    {
        ignores: [
            'frontend/dist',
            'frontend/.expo',
            'frontend/generated',
            'data',
            'data-dev',
            'test-results',
        ],
    },
    js.configs.recommended,
    {
        plugins: { 'import-x': importX },
        settings: { 'import-x/ignore': ['node_modules'] },
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-console': 'error',
            'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
            'no-var': 'error',
            'prefer-const': 'error',
            'import-x/named': 'error',
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
            'import-x/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'parent', 'sibling', 'index'],
                    'newlines-between': 'always',
                    alphabetize: { order: 'asc', caseInsensitive: true },
                },
            ],
        },
    },
    {
        ignores: ['frontend/src/**', 'common/**'],
        languageOptions: { globals: globals.node },
    },
    {
        files: [
            'scripts/**',
            'bench/**',
            'frontend/tests/support/**',
            'backend/cli.js',
            'backend/commands/**',
        ],
        rules: { 'no-console': 'off' },
    },
    {
        files: ['frontend/**'],
        plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
        languageOptions: {
            parserOptions: { ecmaFeatures: { jsx: true } },
            globals: {
                ...reactNative.environments['react-native'].globals,
                ErrorUtils: 'readonly',
                HermesInternal: 'readonly',
            },
        },
        settings: { react: { version: 'detect' } },
        rules: {
            ...react.configs.recommended.rules,
            ...react.configs['jsx-runtime'].rules,
            ...reactHooks.configs.recommended.rules,
            'no-restricted-properties': [
                'error',
                {
                    property: 'absoluteFillObject',
                    message: 'Only the web has it. Use absoluteFill.',
                },
            ],
            'react/prop-types': 'off',
            'react-native/no-color-literals': 'error',
            'react-native/no-inline-styles': 'error',
        },
    },
    {
        files: ['frontend/src/**'],
        ignores: BROWSER_CODE,
        languageOptions: {
            globals: {
                AbortController: 'readonly',
                TextEncoder: 'readonly',
                WritableStream: 'readonly',
            },
        },
        rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator'] },
    },
    {
        files: ['frontend/src/**', 'common/*.js'],
        ignores: ['common/clock.js'],
        rules: {
            'no-restricted-syntax': [
                'error',
                ...CLOCK_READS.map((selector) => ({ selector, message: USE_THE_CLOCK })),
                ...THEME_MISTAKES,
            ],
        },
    },
    {
        files: [...BROWSER_CODE, 'e2e/**', 'bench/**'],
        languageOptions: { globals: globals.browser },
    },
    { files: ['frontend/public/*.js'], languageOptions: { globals: globals.serviceworker } },
    { files: ['**/tests/**'], languageOptions: { globals: globals.jest } },
    // Nothing imports these, so they are in no cycle, and the rule would walk the whole app for each.
    { files: ['**/*.{test,spec}.js'], rules: { 'import-x/no-cycle': 'off' } },
];
