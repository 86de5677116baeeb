const STATUSES = {
    invalid: 400,
    unauthenticated: 401,
    bad_credentials: 401,
    forbidden: 403,
    suspended: 403,
    not_found: 404,
    conflict: 409,
    too_large: 413,
    too_long: 413,
    unsupported: 415,
    rate_limited: 429,
    internal: 500,
    unavailable: 503,
};

/** An answer of "no", over HTTP or the socket. The app translates it by `code` and `details`. */
export default class Refusal extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.code = code;
        this.status = STATUSES[code];
        this.details = details;
    }

    static invalid(fields) {
        return new Refusal('invalid', `Check ${Object.keys(fields).join(', ')}.`, { fields });
    }

    static notFound() {
        return new Refusal('not_found', 'There is nothing here.');
    }

    toJSON() {
        return { ...this.details, code: this.code, message: this.message };
    }
}
