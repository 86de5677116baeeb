import { Duplex } from 'node:stream';
import { Worker } from 'node:worker_threads';

const THREAD = new URL('./engineThread.js', import.meta.url);
const REST_AFTER_FAILURE_MS = 1000;

/**
 * Stands in for `pg`'s TCP socket. The embedded database runs in a thread for as long as the
 * connection lasts, so the pool's ordinary reconnecting is also what restarts it after a failure.
 * `engine` is shared by successive sockets: `{ folder, stopped, failure, failedAt }`.
 */
export default class EngineSocket extends Duplex {
    #engine;
    #thread;

    constructor(engine) {
        super();
        this.#engine = engine;
    }

    connect() {
        const engine = this.#engine;
        engine.stopped = engine.stopped.then(() => this.#run());
    }

    async #run() {
        const engine = this.#engine;
        if (this.destroyed) return;
        if (Date.now() < engine.failedAt + REST_AFTER_FAILURE_MS) {
            this.destroy(engine.failure);
            return;
        }

        this.#thread = new Worker(THREAD, { workerData: { folder: engine.folder }, execArgv: [] });
        this.#thread.on('error', (error) => this.#fail(error.message));
        this.#thread.on('message', ({ parts, failure }) => {
            if (failure) this.#fail(failure);
            else parts.forEach((part) => this.push(part));
        });
        this.emit('connect');
        await new Promise((resolve) => this.#thread.once('exit', resolve));
        this.destroy();
    }

    #fail(message) {
        const code = /No space left|quota exceeded/i.test(message) ? 'ENOSPC' : 'DATABASE_DOWN';
        this.#engine.failure = Object.assign(new Error(message), { code });
        this.#engine.failedAt = Date.now();
        this.destroy(this.#engine.failure);
    }

    // `pg` calls these on its socket.
    setNoDelay() {}

    ref() {}

    _read() {}

    _writev(chunks, done) {
        // A copy of its own, or the whole of Buffer's shared pool would be sent.
        const request = new Uint8Array(Buffer.concat(chunks.map(({ chunk }) => chunk)));
        this.#thread.postMessage({ request });
        done();
    }

    _final(done) {
        done();
        this.destroy();
    }

    _destroy(error, done) {
        this.#thread?.postMessage({ request: null });
        done(error);
    }
}
