const { minifySync } = require('@swc/core');

// SWC's port of Terser, with Metro's settings: files as small, in a fraction of the time. It makes
// no source map, since Metro cannot always join SWC's, so only the web build uses it.
module.exports = ({ code, reserved }) =>
    minifySync(code, {
        module: false,
        toplevel: false,
        compress: { reduce_funcs: false },
        mangle: { reserved },
        // 'some' keeps the licences.
        format: { asciiOnly: true, comments: 'some' },
        sourceMap: false,
    });
