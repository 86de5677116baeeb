import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP relay to the test's server that can lose its answers, break, or be unplugged for good. */
export const layCable = async (serverUrl) => {
    const { hostname, port } = new URL(serverUrl);
    const ends = new Set();
    const deafEnds = new WeakSet();
    let isBroken = false;

    const relay = createServer((phone) => {
        if (isBroken) return phone.destroy();
        const server = connect(port, hostname);
        phone.pipe(server);
        server.on('data', (bytes) => deafEnds.has(phone) || phone.write(bytes));
        for (const [end, other] of [
            [phone, server],
            [server, phone],
        ]) {
            ends.add(end.setNoDelay());
            end.on('error', () => {}).on('close', () => {
                ends.delete(end);
                other.end();
            });
        }
    });
    await once(relay.listen(0, '127.0.0.1'), 'listening');

    const cut = () => ends.forEach((end) => end.destroy());
    return {
        url: `http://127.0.0.1:${relay.address().port}`,
        /** On the connections that are open now, the server hears and the phone does not. */
        loseAnswers: () => ends.forEach((end) => deafEnds.add(end)),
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
