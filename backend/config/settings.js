import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import dotenv from 'dotenv';
import proxyAddr from 'proxy-addr';

import OperatorError from '../utils/OperatorError.js';

const WEB_BUILD = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

const text = { parse: (value) => value };

const wholeNumber = (min, max) => ({
    expected: `a whole number from ${min} to ${max}`,
    parse: (value) => (/^\d+$/.test(value) && value >= min && value <= max ? Number(value) : null),
});

const choice = (...choices) => ({
    expected: `one of: ${choices.join(', ')}`,
    parse: (value) => choices.find((known) => known === value.toLowerCase()),
});

// Not parsed further: `pg` takes forms, such as a socket path with no host, that URL refuses.
const address = (scheme, example) => ({
    expected: `an address like ${example}`,
    parse: (value) => (scheme.test(value) ? value : null),
});

const mailServer = {
    expected: 'an address like smtps://user:password@host:465, with the password percent-encoded',
    parse: (value) => (/^smtps?:\/\/./.test(value) && URL.canParse(value) ? value : null),
};

const origin = {
    expected: 'an address like https://forum.example.org, with no path',
    parse: (value) => {
        const url = URL.parse(value);
        return /^https?:$/.test(url?.protocol) && url.pathname === '/' ? url.origin : null;
    },
};

const proxyTrust = {
    expected: 'true, false, a number of proxies, or a list of addresses such as loopback',
    parse: (value) => {
        if (/^(true|false|\d+)$/.test(value)) return JSON.parse(value);
        try {
            // As Express will, which the CLI has no other reason to load.
            proxyAddr.compile(value.split(',').map((entry) => entry.trim()));
            return value;
        } catch {
            return null;
        }
    },
};

/** Checks the environment's variables and gives the settings that they describe. */
export const readSettings = (env) => {
    const read = (name, { expected, parse }, fallback) => {
        const given = env[name]?.trim() || fallback;
        if (given === undefined) return null;
        const value = parse(given);
        if (value == null) throw new OperatorError(`${name} must be ${expected}.`);
        return value;
    };

    const values = {
        port: read('PORT', wholeNumber(0, 65535), '5001'),
        host: read('HOST', text, '127.0.0.1'),
        dataDir: path.resolve(read('DATA_DIR', text, 'data')),
        webDir: path.resolve(read('WEB_DIR', text, WEB_BUILD)),
        databaseUrl: read(
            'DATABASE_URL',
            address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database')
        ),
        databaseTimeoutSec: read('DATABASE_TIMEOUT_SEC', wholeNumber(1, 3600), '30'),
        publicUrl: read('PUBLIC_URL', origin),
        smtpUrl: read('SMTP_URL', mailServer),
        mailFrom: read('MAIL_FROM', address(/.@./, 'forum@example.org')),
        editorSetupCode: read('EDITOR_SETUP_CODE', text),
        accessTokenTtlSec: read('ACCESS_TOKEN_TTL_SEC', wholeNumber(1, 86_400), '900'),
        trustProxy: read('TRUST_PROXY', proxyTrust, 'loopback'),
        rateLimits: read('RATE_LIMITS', choice('on', 'off'), 'on') === 'on',
        mapsKey: read('GOOGLE_MAPS_WEB_KEY', text),
        logLevel: read('LOG_LEVEL', choice('error', 'warn', 'info', 'http'), 'info'),
    };
    if (values.smtpUrl && !values.publicUrl) {
        throw new OperatorError('SMTP_URL needs PUBLIC_URL, the address that links in mail open.');
    }
    return values;
};

/** The settings of this process's environment and of `.env` in the working folder. */
export const loadSettings = () => {
    const file = path.resolve('.env');
    // Windows PowerShell saves text as UTF-16, in which dotenv would find no settings.
    if (statSync(file, { throwIfNoEntry: false })?.isFile() && readFileSync(file).includes(0)) {
        throw new OperatorError(`${file} is saved as UTF-16. Save it as UTF-8.`);
    }
    dotenv.config({ quiet: true });
    return readSettings(process.env);
};

/** The settings of the forum that this process has opened. */
export const settings = {};
