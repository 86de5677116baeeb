// babel-jest with one cache for all the projects. Jest's own is per project, so each would compile
// the same two thousand modules again.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const babelJest = require('babel-jest').default;

const BABEL_CONFIG = require.resolve('../../../babel.config');
const MARK_PLATFORM_READS = require.resolve('./markPlatformReads');
const LOCK_FILE = require.resolve('../../../../package-lock.json');

const digest = (...parts) => createHash('sha256').update(parts.join('\0')).digest('hex');

const TOOLS = digest(
    ...[__filename, BABEL_CONFIG, MARK_PLATFORM_READS, LOCK_FILE].map((file) =>
        fs.readFileSync(file)
    )
);

const LIBRARY = /node_modules/;

const createBabel = (platform) =>
    babelJest.createTransformer({
        configFile: BABEL_CONFIG,
        caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
        overrides: [
            { exclude: LIBRARY, plugins: [MARK_PLATFORM_READS] },
            // As with Metro's inline requires, a library's index loads only the parts in use.
            { include: LIBRARY, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
        ],
    });

// Renamed into place, since another worker may be reading it.
const keep = (file, result) => {
    fs.mkdirSync(path.dirname(file), { recursive: true });
    fs.writeFileSync(`${file}.${process.pid}`, JSON.stringify(result));
    fs.renameSync(`${file}.${process.pid}`, file);
};

exports.createTransformer = ({ platform }) => {
    const babel = createBabel(platform);

    // Outside production, process.env.EXPO_OS is all that the preset compiles by platform.
    const getCacheKey = (source, sourcePath, { instrument }) =>
        digest(TOOLS, sourcePath, source, instrument, source.includes('EXPO_OS') && platform);

    return {
        canInstrument: true,
        getCacheKey,
        process: (source, sourcePath, options) => {
            const key = getCacheKey(source, sourcePath, options);
            const file = path.join(options.config.cacheDirectory, 'shared-transforms', key);
            if (options.config.cache && fs.existsSync(file))
                return JSON.parse(fs.readFileSync(file));
            const result = babel.process(source, sourcePath, options);
            keep(file, result);
            return result;
        },
    };
};
