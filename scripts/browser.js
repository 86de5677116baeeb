import which from 'which';

const CANDIDATES = [
    process.env.CHROME_PATH,
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
    'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

/** A Chrome or Chromium that is installed already. Without one, Playwright uses its own. */
export const findBrowser = () =>
    CANDIDATES.map((name) => name && which.sync(name, { nothrow: true })).find(Boolean);

export const BROWSER_OPTIONS = {
    executablePath: findBrowser(),
    args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-quic',
    ],
};
