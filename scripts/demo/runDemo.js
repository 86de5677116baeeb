// Serves a throw-away forum full of examples. It reads no setting of the real one.
import { spawnForum } from '../../backend/tests/support/spawnForum.js';

import { fillForum, PASSWORD } from './fillForum.js';

const stopRequested = new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve)
);

console.log('Making an example forum…');
const forum = await spawnForum({ clusterUrl: null });
try {
    // Cookies ignore ports, so another host name keeps a real forum's sign-in apart.
    const url = forum.url.replace('127.0.0.1', 'localhost');
    const { editor, member } = await fillForum(forum, url);
    console.log(`
The demo is at ${url}

  Editor   ${editor.email}   ${PASSWORD}
  Member   ${member.email}   ${PASSWORD}

Press Ctrl+C to stop it and delete its data.`);
    await stopRequested;
} finally {
    await forum.dispose();
}
