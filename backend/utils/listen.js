import { once } from 'node:events';
import { createServer, isIPv6 } from 'node:net';

import OperatorError from './OperatorError.js';

const explain = ({ code, message }, { host, port }) => {
    if (code === 'EADDRINUSE') return `Port ${port} is already in use. Set PORT to another.`;
    if (code === 'EACCES') return `This user may not listen on port ${port}. Set PORT to another.`;
    return `Cannot listen on HOST ${host}: ${message}`;
};

export const formatUrl = ({ host, port }) => `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;

/** Gives the address that `server` then answers at. */
export const listen = async (server, { host, port }) => {
    await once(server.listen({ host, port, backlog: 2048 }), 'listening').catch((error) => {
        throw new OperatorError(explain(error, { host, port }));
    });
    return formatUrl({ host, port: server.address().port });
};

/** Refuses now an address that `listen` would refuse later. */
export const checkAddress = async (address) => {
    const probe = createServer((socket) => socket.destroy());
    await listen(probe, address);
    await once(probe.close(), 'close');
};
