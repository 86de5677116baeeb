import OperatorError from './OperatorError.js';

export const exitWithError = (error) => {
    // What the system refuses, such as a write to a full disk, is no fault in the code.
    const isExpected = error instanceof OperatorError || error.syscall;
    process.stderr.write(`${isExpected ? error.message : error.stack}\n`);
    process.exit(1);
};
