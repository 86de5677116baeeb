import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';

import OperatorError from '../utils/OperatorError.js';

const send = ({ port, token }, name, input) =>
    request({
        host: '127.0.0.1',
        port,
        path: `/${name}`,
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        agent: false,
    }).end(JSON.stringify(input));

const readAnswer = async (call, report) => {
    const [response] = await once(call, 'response');
    for await (const line of createInterface({ input: response })) {
        const { progress, error, result } = JSON.parse(line);
        if (error) throw new OperatorError(error);
        if (!progress) return result;
        report(progress);
    }
    throw new OperatorError('The server stopped before it had finished.');
};

/** Has a running server perform one of the host's operations. */
export const callServer = (server, name, input, report) =>
    readAnswer(send(server, name, input), report);

/**
 * Has a running server let go of the forum. Gives the function that lets it serve again, which it
 * also does by itself should this process die.
 */
export const pauseServer = (server) =>
    new Promise((resolve, reject) => {
        const call = send(server, 'pause', {});
        readAnswer(call, () => resolve(() => call.destroy())).catch(reject);
    });
