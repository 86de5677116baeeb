import { appointEditor } from '../../backend/services/editors.js';
import { createClient, registerMember, TEST_ENV } from '../../backend/tests/support/clients.js';
import { serveEmptyForum, serveSharedForum } from '../../backend/tests/support/sharedStorage.js';

// A browser keeps compiled code by its address, so all of a worker's forums have the same one.
let port = '0';

/** Serves an empty forum from Playwright's worker, which loads the server's code only once. */
export const serveInWorker = async (settings) => {
    const chosen = { ...TEST_ENV, LOG_LEVEL: 'error', ...settings };
    let running = await serveEmptyForum({ ...chosen, PORT: port });
    const { url, env } = running;
    ({ port } = new URL(url));

    const stop = async () => {
        await running?.stop();
        running = null;
    };
    const addMember = (details) => registerMember(url, details);

    return {
        url,
        env,
        dataDir: env.DATA_DIR,
        visitor: createClient(url),
        stop,
        restart: async () => {
            await stop();
            running = await serveSharedForum({ ...chosen, PORT: port });
        },
        addMember,
        addEditor: async (details) => {
            const editor = await addMember({ displayName: 'Example editor', ...details });
            await appointEditor(editor.id);
            return editor;
        },
    };
};
