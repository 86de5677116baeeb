/** A call that did not succeed: the server's refusal, `unreachable`, or a problem on the device. */
export class Failure extends Error {
    constructor({ code, message = code, ...details }) {
        super(message);
        Object.assign(this, details, { code });
    }
}

const TRANSIENT_CODES = ['unreachable', 'unavailable', 'internal', 'rate_limited'];

/** Whether the same call may succeed later. */
export const isTransient = (failure) => TRANSIENT_CODES.includes(failure.code);

/** For `.catch`: gives `value` if the server has no such thing, and passes on any other failure. */
export const ifNotFound = (value) => (failure) => {
    if (failure.code !== 'not_found') throw failure;
    return value;
};

/** For `.catch` on an `import()`, which in a browser is a download. */
export const failAsUnreachable = () => {
    throw new Failure({ code: 'unreachable' });
};

export const describeProblem = (t, { code, ...values }) =>
    t([`problems.${code}`, 'problems.malformed'], values);

export const describeFailure = (t, { code, reason, kind, maxMb, maxSeconds, retryAfterMs }) =>
    t([`failures.${reason}`, `failures.${retryAfterMs ? 'wait' : code}`, 'failures.internal'], {
        context: kind,
        count: retryAfterMs && Math.ceil(retryAfterMs / 60_000),
        maxMb,
        maxSeconds,
        maxMinutes: maxSeconds / 60,
    });

/** Where a form asks only for the password, a refusal of the credentials belongs beside it. */
export const blamePassword = (failure) => {
    if (failure.code !== 'bad_credentials') throw failure;
    throw new Failure({ code: 'invalid', fields: { password: { code: 'wrong_password' } } });
};

/** For `.catch` on an edit: one that would overwrite another editor's is refused with their version. */
export const passOnCurrent = (take) => (failure) => {
    if (failure.current) take(failure.current);
    throw failure;
};
