import which from 'which';

import { installPackages, isRootOnDebian } from './debian.js';

if (!which.sync('ffmpeg', { nothrow: true })) {
    if (isRootOnDebian()) {
        installPackages(['--no-install-recommends', 'ffmpeg']);
    } else {
        console.error('The tests need ffmpeg. Install it, as with `sudo apt install ffmpeg`.');
        process.exit(1);
    }
}
