import { open } from 'node:fs/promises';

import locks from 'fs-native-extensions';

/**
 * Gives a handle to close when done, or null if someone else has the lock. The kernel holds it, so
 * it ends with the process, however that ends, and never before.
 */
export const lockFile = async (file) => {
    const handle = await open(file, 'a');
    if (locks.tryLock(handle.fd)) return handle;
    await handle.close();
    return null;
};
