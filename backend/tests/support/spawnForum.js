import { createClient, registerMember, SETUP_CODE, TEST_ENV } from './clients.js';
import { runServer } from './serverProcess.js';
import { createStorage } from './testData.js';

/**
 * Starts a new forum in a process of its own. Needs no test runner.
 * - `env`: settings
 * - `clusterUrl`: the PostgreSQL to make its database in (TEST_DATABASE_URL); null for embedded
 * - `storage`: `{ env, dispose }` of a forum that is there already
 * - `sharing`: another spawned forum, whose database and folder this server then shares
 * - `nodeArgs`: arguments for Node itself, by default those of this process
 * - `serve`: what runs the server in place of `runServer`
 */
export const spawnForum = async ({
    env = {},
    clusterUrl,
    storage,
    sharing,
    nodeArgs,
    serve = runServer,
} = {}) => {
    if (!sharing) storage ??= await createStorage(clusterUrl);
    const settings = { ...TEST_ENV, ...sharing?.env, PORT: '0', ...storage?.env, ...env };
    let server;
    let firstEditor;

    const forum = {
        env: settings,
        dataDir: settings.DATA_DIR,
        output: '',

        /** These two give the exit code. */
        stop: () => server.end('SIGTERM'),
        kill: () => server.end('SIGKILL'),

        /** Stops the server if it is running, and starts it on the same port with the same data. */
        restart: async () => {
            await server?.end('SIGTERM');
            const onOutput = (text) => (forum.output += text);
            server = await serve(settings, { nodeArgs, onOutput });
            settings.PORT = new URL(server.url).port;
            Object.assign(forum, { url: server.url, pid: server.pid });
            forum.visitor = createClient(server.url);
        },

        dispose: async () => {
            await server?.end('SIGKILL');
            await storage?.dispose();
        },

        addMember: (details) => registerMember(forum.url, details),

        // The first one enters the set-up code, and appoints the others.
        addEditor: async (details) => {
            const member = await forum.addMember({ displayName: 'Example editor', ...details });
            const request = firstEditor
                ? firstEditor.patch(`/members/${member.id}`).send({ role: 'editor' })
                : member.post('/account/claim-editor').send({ code: SETUP_CODE });
            const { body: user } = await request.expect(200);
            firstEditor ??= member;
            return { ...member, user };
        },
    };

    await forum.restart().catch(async (error) => {
        await forum.dispose();
        throw error;
    });
    return forum;
};
