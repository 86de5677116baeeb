// Spares work that costs little on a phone, much under Jest, and checks nothing.
const React = require('react');
const ReactNative = require('react-native');

// Each use of `View` or `StyleSheet` calls `require`, and Jest's resolves the path every time.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(ReactNative))) {
    let part;
    if (get) Object.defineProperty(ReactNative, name, { get: () => (part ??= get()) });
}

// React captures a stack for each element until this count reaches 10,000, and clears it each second.
Object.defineProperty(
    React.__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE,
    'recentlyCreatedOwnerStacks',
    { get: () => Infinity, set: () => {} }
);

// Jest asks for a hundred frames, and maps each to its source.
Error.stackTraceLimit = 15;

// The preset's is a mock, which would record each of React's millions of calls.
performance.now = Date.now;
