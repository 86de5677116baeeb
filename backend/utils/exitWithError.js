import OperatorError from './OperatorError.js';

export const exitWithError = (error) => {
    process.stderr.write(`${error instanceof OperatorError ? error.message : error.stack}\n`);
    process.exit(1);
};
