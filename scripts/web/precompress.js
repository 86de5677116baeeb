import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { listFiles } from '../freshness.js';

const ENCODERS = { br: promisify(zlib.brotliCompress), gz: promisify(zlib.gzip) };

export const precompress = (folder) =>
    Promise.all(
        listFiles(folder)
            .filter((file) => /\.(js|css|html|json|ttf)$/.test(file))
            .flatMap((file) =>
                Object.entries(ENCODERS).map(async ([extension, encode]) =>
                    fs.writeFile(`${file}.${extension}`, await encode(await fs.readFile(file)))
                )
            )
    );
