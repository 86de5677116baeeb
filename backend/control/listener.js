// The private route by which the CLI reaches a running server. It has a loopback port of its own,
// so a reverse proxy in front of the forum never leads to it.
import { randomBytes, timingSafeEqual } from 'node:crypto';
import { createServer } from 'node:http';

import express from 'express';

import { listen } from '../utils/listen.js';

import { registerServer } from './registry.js';

const requireToken = (token) => {
    const expected = Buffer.from(`Bearer ${token}`);
    return (req, res, next) => {
        const given = Buffer.from(req.get('Authorization') ?? '');
        if (given.length === expected.length && timingSafeEqual(given, expected)) next();
        else res.status(401).end();
    };
};

// The answer is a line of JSON for each `{ progress }`, and then `{ result }` or `{ error }`.
const answerWith = (perform) => async (req, res) => {
    const send = (line) => res.write(`${JSON.stringify(line)}\n`);
    const caller = {
        report: (progress) => send({ progress }),
        left: new Promise((resolve) => res.once('close', resolve)),
    };
    try {
        send({ result: (await perform(req.params.name, req.body, caller)) ?? null });
    } catch (error) {
        send({ error: error.message });
    }
    res.end();
};

/** Answers calls with `perform(name, input, { report, left })`. Gives the function that stops it. */
export const startControl = async (dataDir, perform) => {
    const token = randomBytes(24).toString('hex');
    const server = createServer(
        express().use(requireToken(token), express.json()).post('/:name', answerWith(perform))
    );
    await listen(server, { host: '127.0.0.1', port: 0 });
    const unregister = await registerServer(dataDir, { port: server.address().port, token }).catch(
        (error) => {
            server.close();
            throw error;
        }
    );
    return async () => {
        await unregister();
        server.close();
        server.closeAllConnections();
    };
};
