// Preloaded into a server and its threads. Each fsync adds a byte to the file at SYNC_TALLY, and
// while there is a file at DISK_FULL_FLAG, writes fail as they do on a full disk.
const fs = require('node:fs');
const { syncBuiltinESMExports } = require('node:module');

const { DISK_FULL_FLAG, SYNC_TALLY } = process.env;
const { fsyncSync, write, writeSync } = fs;
const tally = fs.openSync(SYNC_TALLY, 'a');

const isFull = (descriptor) => descriptor > 2 && fs.existsSync(DISK_FULL_FLAG);

const noSpace = () =>
    Object.assign(new Error('ENOSPC: no space left on device, write'), {
        code: 'ENOSPC',
        syscall: 'write',
    });

fs.fsyncSync = (descriptor) => {
    fsyncSync(descriptor);
    writeSync(tally, '.');
};

fs.writeSync = (descriptor, ...rest) => {
    if (isFull(descriptor)) throw noSpace();
    return writeSync(descriptor, ...rest);
};

fs.write = (descriptor, ...rest) =>
    isFull(descriptor) ? process.nextTick(rest.at(-1), noSpace()) : write(descriptor, ...rest);

syncBuiltinESMExports();
