// Draws every icon from frontend/assets/mark.svg. Run it after changing that file.
import path from 'node:path';

import sharp from 'sharp';

import { FRONTEND } from './paths.js';

const SIZE = 1024;
const GROUND = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <linearGradient id="sky" x2="0" y2="1">
        <stop stop-color="#1E3A8A" /><stop offset="1" stop-color="#3B82F6" />
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)" />
</svg>`;

const mark = await sharp(path.join(FRONTEND, 'assets/mark.svg')).png().toBuffer();
const icon = await sharp(Buffer.from(GROUND))
    .composite([{ input: mark }])
    .png()
    .toBuffer();

// A first visit loads these, and a palette makes them smaller.
const SMALL = { palette: true, colours: 32 };

const save = (picture, size, file, encoding) =>
    picture.resize(size, size, { fit: 'inside' }).png(encoding).toFile(path.join(FRONTEND, file));

await save(sharp(mark), SIZE, 'assets/mark.png');
await save(sharp(mark).trim(), 240, 'assets/welcome-mark.png', SMALL);
await save(sharp(mark).trim(), 192, 'public/splash-mark.png', SMALL);
await save(sharp(icon), 48, 'public/favicon.png', SMALL);
await save(sharp(icon).removeAlpha(), SIZE, 'assets/icon.png');
await save(sharp(icon), 192, 'public/icon-192.png');
await save(sharp(icon), 512, 'public/icon-512.png');
