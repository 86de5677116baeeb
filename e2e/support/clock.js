import { SERVER_TIME_HEADER } from '../../common/clock.js';

const followPageTime = (header) => {
    const { getAllResponseHeaders } = XMLHttpRequest.prototype;
    XMLHttpRequest.prototype.getAllResponseHeaders = function () {
        const told = new RegExp(`${header}: \\d+`, 'i');
        return getAllResponseHeaders.call(this).replace(told, `${header}: ${Date.now()}`);
    };
};

/** Lets a test pass time with `page.clock`. The server's answers go along, or they would undo it. */
export const installSharedClock = async (page) => {
    await page.clock.install();
    await page.addInitScript(followPageTime, SERVER_TIME_HEADER);
};
