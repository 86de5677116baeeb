import { createSecretKey, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { link, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const SECRET_FILE = 'secret';

let key;

// Linking publishes the file whole, and only once when several servers start together.
const createSecret = async (file) => {
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, randomBytes(32).toString('hex'), { mode: 0o600, flush: true });
    try {
        await link(draft, file);
    } catch (error) {
        if (error.code !== 'EEXIST') throw error;
    } finally {
        await rm(draft);
    }
};

export const loadSecret = async (dataDir) => {
    const file = path.join(dataDir, SECRET_FILE);
    if (!existsSync(file)) await createSecret(file);
    key = createSecretKey(await readFile(file));
};

/** The key that signs this forum's tokens. */
export const getSecret = () => key;
