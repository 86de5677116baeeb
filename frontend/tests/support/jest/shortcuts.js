// Spares work that costs little on a phone, much under Jest, and checks nothing.
const ReactNative = require('react-native');

// Each use of `View` or `StyleSheet` calls `require`, and Jest's resolves the path every time.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(ReactNative))) {
    let part;
    if (get) Object.defineProperty(ReactNative, name, { get: () => (part ??= get()) });
}

// Jest asks for a hundred frames, and maps each to its source.
Error.stackTraceLimit = 15;

// The preset's is a mock, which would record each of React's millions of calls.
performance.now = Date.now;
