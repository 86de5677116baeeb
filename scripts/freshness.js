import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { ROOT } from './paths.js';

/** Every file at or under these paths of the project. */
export const listFiles = (...paths) =>
    paths.flatMap((entry) => {
        const file = path.resolve(ROOT, entry);
        if (!fs.statSync(file).isDirectory()) return [file];
        return listFiles(
            ...fs
                .readdirSync(file)
                .sort()
                .map((name) => path.join(file, name))
        );
    });

/** Does `work` unless the stamp file says that it was done for these very sources. */
export const whenStale = async ({ sources, stamp }, work) => {
    const hash = createHash('sha256');
    for (const file of listFiles(...sources)) {
        hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
    }
    const digest = hash.digest('hex');
    if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;
    await work();
    fs.writeFileSync(stamp, digest);
};
