import puppeteer from 'puppeteer-core';
import which from 'which';

const PATIENCE_MS = 120_000;

const PREFERENCES = {
    'media.navigator.streams.fake': true,
    'media.navigator.permission.disabled': true,
    // With no names to look up, its updates, telemetry and block lists reach nobody.
    'network.dns.disabled': true,
    'network.trr.mode': 5,
    'network.proxy.type': 0,
    'network.captive-portal-service.enabled': false,
    'network.connectivity-service.enabled': false,
};

export const launchFirefox = async (viewport) => {
    const browser = await puppeteer.launch({
        browser: 'firefox',
        executablePath: await which('firefox-esr'),
        extraPrefsFirefox: PREFERENCES,
        defaultViewport: viewport,
        timeout: PATIENCE_MS,
    });
    const page = await browser.newPage();
    page.setDefaultTimeout(PATIENCE_MS);

    const withElement =
        (act) =>
        async (xpath, ...values) =>
            act(await page.$(`::-p-xpath(${xpath})`), ...values);
    return {
        open: (url) => page.goto(url),
        evaluate: (work, ...values) => page.evaluate(work, ...values),
        click: withElement((element) => element.click()),
        type: withElement((element, text) => element.type(text)),
        chooseFile: withElement((element, file) => element.uploadFile(file)),
        screenshot: () => page.screenshot(),
        close: () => browser.close(),
    };
};
