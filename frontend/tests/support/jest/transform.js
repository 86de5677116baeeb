// Compiles with SWC, which is many times quicker than Babel. All the projects share one cache:
// Jest's own is per project, so each would compile the same two thousand modules again.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const swc = require('@swc/core');

const BABEL_CONFIG = require.resolve('../../../babel.config');
const LOCK_FILE = require.resolve('../../../../package-lock.json');

const digest = (...parts) => createHash('sha256').update(parts.join('\0')).digest('hex');

const TOOLS = digest(...[__filename, BABEL_CONFIG, LOCK_FILE].map((file) => fs.readFileSync(file)));

const isLibrary = (file) => file.includes('node_modules');

const chooseParser = (source, file) => {
    if (/\.tsx?$/.test(file)) return { syntax: 'typescript', tsx: file.endsWith('x') };
    if (!/@(no)?flow/.test(source)) return { syntax: 'ecmascript', jsx: true };
    return { syntax: 'flow', jsx: true, all: true, components: true, enums: true };
};

const compileWithSwc = (source, file) => {
    const { code, map } = swc.transformSync(source, {
        filename: file,
        swcrc: false,
        isModule: 'unknown',
        sourceMaps: !isLibrary(file),
        inputSourceMap: false,
        jsc: {
            target: 'es2022',
            parser: chooseParser(source, file),
            transform: {
                react: { runtime: 'automatic' },
                useDefineForClassFields: false,
                // Moves `jest.mock` above the imports.
                hidden: { jest: true },
            },
        },
        // As with Metro's inline requires, a library's index loads only the parts in use.
        module: { type: 'commonjs', lazy: isLibrary(file) && { patterns: ['.'] } },
    });
    // So that `jest.spyOn` can replace an export.
    return { code: code.replace(/enumerable: true,(?=\s+get:)/g, '$& configurable: true,'), map };
};

const compileWithBabel = (source, file) => {
    const { code, map } = require('@babel/core').transformSync(source, {
        filename: file,
        configFile: BABEL_CONFIG,
        sourceMaps: !isLibrary(file),
        caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform: 'ios' },
        presets: [['babel-preset-expo', { lazyImports: () => isLibrary(file) }]],
    });
    return { code, map };
};

// Only Babel has the plugin that makes worklets. Under Jest, Reanimated's own need not be made.
const WORKLET =
    /'worklet'|\buse(Animated(Style|Props|Reaction|ScrollHandler)|DerivedValue)\b|\bGesture\.[A-Z]/;
const hasWorklets = (source, file) =>
    WORKLET.test(source) && !/react-native-(reanimated|worklets)/.test(file);

// For platformReads.js. Another object's `Platform` is left alone.
const markPlatformReads = (source) =>
    source.replace(
        /(?<![^.]\.)\bPlatform(?=\.\w)/g,
        '(globalThis.hasReadPlatform = true, Platform)'
    );

const compile = (source, file) => {
    const compiler = hasWorklets(source, file) ? compileWithBabel : compileWithSwc;
    return compiler(isLibrary(file) ? source : markPlatformReads(source), file);
};

// Renamed into place, since another worker may be reading it.
const keep = (file, result) => {
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(`${file}.${process.pid}`, JSON.stringify(result));
    fs.renameSync(`${file}.${process.pid}`, file);
};

const getCacheKey = (source, file, { instrument }) => digest(TOOLS, file, source, instrument);

module.exports = {
    getCacheKey,
    process: (source, file, options) => {
        const key = getCacheKey(source, file, options);
        const kept = path.join(options.config.cacheDirectory, 'shared-transforms', key);
        if (options.config.cache && fs.existsSync(kept)) return JSON.parse(fs.readFileSync(kept));
        const result = compile(source, file);
        keep(kept, result);
        return result;
    },
};
