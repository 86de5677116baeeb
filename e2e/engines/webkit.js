import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { Builder, By } from 'selenium-webdriver';
import portprober from 'selenium-webdriver/net/portprober.js';
import remote from 'selenium-webdriver/remote/index.js';
import which from 'which';

const PATIENCE_MS = 120_000;

// It has no headless mode. Xvfb picks a free display, and writes its number when it is ready.
const startDisplay = async () => {
    const server = spawn('Xvfb', ['-displayfd', '1', '-nolisten', 'tcp'], {
        stdio: ['ignore', 'pipe', 'ignore'],
    });
    const [number] = await once(server.stdout, 'data');
    return { name: `:${Number(number)}`, close: () => server.kill() };
};

/** WebKitGTK's MiniBrowser, which makes no calls of its own. */
export const launchWebKit = async (viewport) => {
    const display = await startDisplay();
    const port = await portprober.findFreePort('127.0.0.1');
    const service = new remote.DriverService(await which('WebKitWebDriver'), {
        hostname: '127.0.0.1',
        port,
        args: [`--port=${port}`],
        env: { ...process.env, DISPLAY: display.name },
    });
    const stopPrograms = async () => {
        await service.kill();
        display.close();
    };
    const connect = async () =>
        new Builder()
            .disableEnvironmentOverrides()
            .usingServer(await service.start(PATIENCE_MS))
            .withCapabilities({ browserName: 'MiniBrowser' })
            .build();
    const driver = await connect().catch(async (error) => {
        await stopPrograms();
        throw error;
    });
    await driver.manage().window().setRect(viewport);

    const find = (xpath) => driver.findElement(By.xpath(xpath));
    const type = (xpath, text) => find(xpath).sendKeys(text);
    return {
        open: (url) => driver.get(url),
        evaluate: (work, ...values) => driver.executeScript(work, ...values),
        click: (xpath) => find(xpath).click(),
        type,
        chooseFile: type,
        screenshot: async () => Buffer.from(await driver.takeScreenshot(), 'base64'),
        close: () => driver.quit().finally(stopPrograms),
    };
};
