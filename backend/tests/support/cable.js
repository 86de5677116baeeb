import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';

// The link's time that one connection takes before the next has its turn.
const TURN_MS = 20;

/** One direction of the link. Its connections share its speed. */
const createLane = ({ kbps, latencyMs }) => {
    let freeAt = 0;
    const bytesPerMs = kbps / 8;
    return {
        packetSize: Math.ceil(bytesPerMs * TURN_MS),
        waitForRoom: async (size) => {
            if (kbps === Infinity) return;
            // Looking back a little makes up for timers that fire late.
            freeAt = Math.max(freeAt, performance.now() - TURN_MS) + size / bytesPerMs;
            await sleep(Math.max(freeAt - performance.now(), 0));
        },
        travel: (arrive) => (latencyMs ? setTimeout(arrive, latencyMs) : arrive()),
    };
};

/**
 * A TCP relay to a server on this machine, for a link that is slow, drops or goes silent.
 * - `kbps`: the speed of each direction in kbit/s
 * - `latencyMs`: the delay of each direction
 * - `cutEveryBytes`: it is cut each time that so much more has gone to the server
 */
export const layCable = async (
    serverUrl,
    { kbps = Infinity, latencyMs = 0, cutEveryBytes = Infinity } = {}
) => {
    const { hostname, port } = new URL(serverUrl);
    const lanes = { up: createLane({ kbps, latencyMs }), down: createLane({ kbps, latencyMs }) };
    const bytes = { up: 0, down: 0 };
    const connections = new Set();
    let nextCutAt = cutEveryBytes;
    let isBroken = false;

    const cut = () => {
        connections.forEach(({ ends }) => ends.forEach((end) => end.destroy()));
        connections.clear();
    };

    const carry = (connection, direction, from, to) => {
        const { packetSize, waitForRoom, travel } = lanes[direction];
        const deliver = (act) => travel(() => connection.lost.has(direction) || act());
        const write = async (chunk, _encoding, done) => {
            for (let at = 0; at < chunk.length && connections.has(connection); at += packetSize) {
                const packet = chunk.subarray(at, at + packetSize);
                await waitForRoom(packet.length);
                bytes[direction] += packet.length;
                deliver(() => to.write(packet));
                if (bytes.up < nextCutAt) continue;
                nextCutAt += cutEveryBytes;
                cut();
            }
            done();
        };
        const passClose = () => travel(() => connection.isSilent || to.end());
        const wire = new Writable({ write }).on('finish', passClose);
        from.setNoDelay().on('error', () => {});
        from.on('close', () => wire.end()).pipe(wire, { end: false });
    };

    const relay = createServer((phone) => {
        if (isBroken) return phone.destroy();
        const server = connect(port, hostname);
        const connection = { ends: [phone, server], lost: new Set(), isSilent: false };
        connections.add(connection);
        carry(connection, 'up', phone, server);
        carry(connection, 'down', server, phone);
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${relay.address().port}`,
        /** What has gone `up` to the server, and come `down` from it. */
        bytes,
        /** On the connections that are open now, the server hears and the phone does not. */
        loseAnswers: () => connections.forEach(({ lost }) => lost.add('down')),
        /** The connections that are open now carry nothing more, not even their closing. */
        silence: () =>
            connections.forEach((connection) =>
                Object.assign(connection, { lost: new Set(['up', 'down']), isSilent: true })
            ),
        cut,
        /** Cuts it, and drops every new connection until it is mended. */
        breakLink: () => {
            isBroken = true;
            cut();
        },
        mendLink: () => void (isBroken = false),
        unplug: () => {
            relay.close();
            cut();
        },
    };
};
