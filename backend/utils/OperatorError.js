/** A problem that whoever runs the server can put right: shown as one line, with no stack. */
export default class OperatorError extends Error {}
