// Finds a module as Metro does, and only once.
const resolveWorklets = require('react-native-worklets/jest/resolver');

// That field names a library's source, whose imports transform.js can put off.
const packageFilter = (library) =>
    typeof library['react-native'] === 'string'
        ? { ...library, main: library['react-native'] }
        : library;

const found = new Map();

module.exports = (request, options) => {
    const key = `${options.extensions?.[0]} ${options.conditions} ${options.basedir} ${request}`;
    if (!found.has(key)) found.set(key, resolveWorklets(request, { ...options, packageFilter }));
    return found.get(key);
};
