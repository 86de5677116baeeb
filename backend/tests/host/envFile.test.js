import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BACKEND, isolate } from '../support/serverProcess.js';
import { createTempDir, removeDir } from '../support/testData.js';

// With a byte order mark, as Windows writes it. The wrong value shows whether the file was read.
const TEXT = '\uFEFFPORT=wrong\r\n';
const UTF_16 = /^.*\.env is saved as UTF-16\. Save it as UTF-8\.\n$/;

test.each([
    ['UTF-8', Buffer.from(TEXT), /^PORT must be/],
    ['UTF-16 LE', Buffer.from(TEXT, 'utf16le'), UTF_16],
    ['UTF-16 BE', Buffer.from(TEXT, 'utf16le').swap16(), UTF_16],
])('a .env in %s is never ignored', async (_, bytes, message) => {
    const cwd = await createTempDir();
    await writeFile(path.join(cwd, '.env'), bytes);
    const args = [path.join(BACKEND, 'cli.js'), 'make-editor', 'editor@example.org'];
    const result = spawnSync(process.execPath, args, { ...isolate(), cwd, encoding: 'utf8' });
    await removeDir(cwd);
    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(message) });
});
