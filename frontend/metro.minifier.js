const { minifySync } = require('@swc/core');

// SWC's port of Terser, with Metro's settings: files as small, in a fraction of the time.
module.exports = ({ code, map, reserved }) => {
    const minified = minifySync(code, {
        module: false,
        toplevel: false,
        compress: { reduce_funcs: false },
        mangle: { reserved },
        // 'some' keeps the licences.
        format: { asciiOnly: true, comments: 'some' },
        sourceMap: { content: JSON.stringify(map) },
        inlineSourcesContent: false,
    });
    return { code: minified.code, map: JSON.parse(minified.map) };
};
