import { appointEditor } from '../../services/editors.js';

import { createClient, registerMember, TEST_ENV } from './clients.js';
import { serveEmptyForum, serveSharedForum } from './sharedStorage.js';

/**
 * Gives the test file an empty forum, served from the test's own process, so that `asMember` and
 * `asServer` reach its database. `env` holds settings, or is a function that gives them.
 */
export const useForum = (env = {}) => {
    let running;

    const forum = {
        addMember: (details) => registerMember(forum.url, details),
        addEditor: async (details) => {
            const member = await forum.addMember({ displayName: 'Example editor', ...details });
            return { ...member, user: await appointEditor(member.id) };
        },
        /** Serves the same rows on the same port, with the settings that `env` now holds. */
        restart: async () => {
            await running.stop();
            running = await serveSharedForum({ ...forum.env, PORT: new URL(forum.url).port });
        },
    };

    beforeAll(async () => {
        const chosen = typeof env === 'function' ? await env() : env;
        running = await serveEmptyForum({ ...TEST_ENV, LOG_LEVEL: 'error', ...chosen });
        forum.env = running.env;
        forum.url = running.url;
        forum.dataDir = forum.env.DATA_DIR;
        forum.visitor = createClient(running.url);
    }, 180_000);

    afterAll(() => running?.stop());

    return forum;
};

/** Like `useForum`, with an editor and a member. All three are ready once the tests begin. */
export const useStaffedForum = () => {
    const staffed = { forum: useForum(), editor: {}, member: {} };
    beforeAll(async () => {
        Object.assign(staffed.editor, await staffed.forum.addEditor());
        Object.assign(staffed.member, await staffed.forum.addMember());
    });
    return staffed;
};
