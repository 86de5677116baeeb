// A Babel plugin: each use of `Platform` in the app and its tests sets a flag for platformReads.js.
module.exports = ({ template }) => ({
    visitor: {
        Program: (program) => {
            for (const use of program.scope.getBinding('Platform')?.referencePaths ?? []) {
                use.replaceWith(
                    template.expression.ast`(globalThis.hasReadPlatform = true, ${use.node})`
                );
            }
        },
    },
});
