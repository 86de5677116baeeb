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

/** Chromium without its windows, tabs and notifications, which costs an eighth less. */
export const findShell = () =>
    which.sync(process.env.CHROME_PATH ?? 'chromium-headless-shell', { nothrow: true });

// The address bar's pop-ups cost a second of CPU in each new window. Naming any feature replaces
// Playwright's own list, so the rest repeat its entries that call out or disturb a test.
const UNWANTED_FEATURES = [
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'AimEnabled',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'AvoidCorsURLLoaderRestartOnRedirect',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'HttpsFirstBalancedModeAutoEnable',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'PaintHolding',
    'PreconnectToSearch',
    'Translate',
];

export const BROWSER_OPTIONS = {
    executablePath: findBrowser(),
    // Without a UTF-8 locale it saves a file with an Arabic name as "download".
    env: { ...process.env, LC_ALL: 'C.UTF-8' },
    args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-quic',
        `--disable-features=${UNWANTED_FEATURES}`,
    ],
};
