import { statSync } from 'node:fs';

import { hasForum } from '../config/dataFolder.js';
import { callServer } from '../control/caller.js';
import { findRunningServers } from '../control/registry.js';
import OperatorError from '../utils/OperatorError.js';

/** Files that root made would keep the server's own user from starting the forum again. */
export const checkUser = ({ dataDir }) => {
    const owner = statSync(dataDir).uid;
    if (process.getuid?.() === 0 && owner !== 0) {
        throw new OperatorError(`Run this as the user who owns ${dataDir}, and not as root.`);
    }
};

/** A mistyped DATA_DIR must not quietly become a new, empty forum. */
export const checkForum = (settings) => {
    if (!hasForum(settings.dataDir)) {
        throw new OperatorError(`There is no forum in ${settings.dataDir}. Check DATA_DIR.`);
    }
    checkUser(settings);
};

/** Runs one of the host's operations: in a running server if there is one, or else here. */
export const runOperation = async (settings, name, input, report) => {
    checkForum(settings);
    const [server] = await findRunningServers(settings.dataDir);
    if (server) return callServer(server, name, input, report);

    // The database's libraries take longer to load than most commands take to run.
    const { openStorage } = await import('../lifecycle/storage.js');
    const { HOST_OPERATIONS } = await import('../services/hostOperations.js');
    const { close } = await openStorage(settings, { mustExist: true });
    return HOST_OPERATIONS[name](input, report).finally(close);
};
