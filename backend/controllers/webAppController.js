// The two files of the web build that carry the forum's name.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import escapeHtml from 'escape-html';

import { getDatabase } from '../config/database.js';
import { settings } from '../config/settings.js';
import { findForum } from '../models/forum.js';

const NAME_WAIT_MS = 1000;

// The app opens from what the device kept, so its page must not depend on the database.
const findName = () =>
    Promise.race([
        findForum(getDatabase()).then(
            ({ name }) => name,
            () => null
        ),
        sleep(NAME_WAIT_MS, null, { ref: false }),
    ]);

const sendNamed = (file, rename) => async (_req, res, next) => {
    // The file is missing while the app is built anew.
    const text = await readFile(path.join(settings.webDir, file), 'utf8').catch(() => null);
    if (text === null) return next();
    const named = rename(text, await findName());
    res.type(file).set('Cache-Control', 'no-cache').send(named);
};

// The same for every address: a preview is made for anyone who has the link.
const describePreview = (name) =>
    Object.entries({
        type: 'website',
        title: name ?? 'Youth Forum · منتدى الشباب',
        description: 'Our news, our gatherings, our conversation · أخبارنا ولقاءاتنا وحديثنا',
        image: `${settings.publicUrl}/icon-512.png`,
    })
        .map(([key, value]) => `<meta property="og:${key}" content="${escapeHtml(value)}" />`)
        .join('');

// GET / and /app/…
// Anyone
// The replacements are functions, since a string's `$&` would be expanded.
export const showPage = sendNamed('index.html', (html, name) =>
    html
        .replace(/(?<=<title>)[^<]*/, (built) => (name ? escapeHtml(name) : built))
        .replace('</head>', (end) => describePreview(name) + end)
);

// GET /manifest.json
// Anyone
export const showManifest = sendNamed('manifest.json', (json, name) =>
    name ? JSON.stringify({ ...JSON.parse(json), name, short_name: name }) : json
);
