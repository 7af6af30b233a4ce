import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import { Builder, By, type WebDriver, type WebElement } from 'selenium-webdriver';
import { test as base } from '.';

const PATIENCE = { timeout: 30_000, intervals: [200] };

const CAPABILITIES = {
  browserName: 'MiniBrowser',
  'webkitgtk:browserOptions': {
    args: ['--automation', '--enable-media-stream=true', '--enable-mock-capture-devices=true'],
  },
};

/** A private window of WebKitGTK. Playwright drives only its own build of WebKit, so this one uses WebDriver. */
export class WebKitWindow {
  constructor(readonly driver: WebDriver) {}

  /** Repeats `use` until it passes, on the last element that matches: screens beneath the top one stay in the page. */
  on(xpath: string, use: (element: WebElement) => Promise<unknown>): Promise<void> {
    const attempt = async (): Promise<unknown> =>
      use(await this.driver.findElement(By.xpath(`(${xpath})[last()]`)));
    return expect(attempt, xpath).toPass(PATIENCE);
  }

  tap(name: string): Promise<void> {
    const isNamed = `@aria-label="${name}" or .//*[text()="${name}"]`;
    return this.on(`//*[@role="button"][not(@aria-disabled="true")][${isNamed}]`, (control) =>
      control.click(),
    );
  }

  fill(label: string, text: string): Promise<void> {
    return this.on(`//input[@aria-label="${label}"]`, (field) => field.sendKeys(text));
  }

  expectText(testId: string, text: string): Promise<void> {
    return this.on(`//*[@data-testid="${testId}"]`, async (element) =>
      expect(await element.getText()).toContain(text),
    );
  }
}

export const test = base.extend<{ display: string; webDriverUrl: string; webKit: WebKitWindow }>({
  async display({}, provide) {
    const screen = execa({ reject: false })`Xvfb -displayfd 1 -screen 0 800x900x24`;
    const [number] = await once(screen.stdout, 'data');
    await provide(`:${Number(String(number))}`);
    screen.kill();
    await screen;
  },

  async webDriverUrl({ display }, provide) {
    const port = await getPort();
    const url = `http://127.0.0.1:${port}`;
    const service = execa({
      reject: false,
      stdio: 'ignore',
      env: { DISPLAY: display },
    })`WebKitWebDriver --host=127.0.0.1 --port=${port}`;
    await expect(() => fetch(`${url}/status`)).toPass(PATIENCE);
    await provide(url);
    service.kill();
    await service;
  },

  async webKit({ webDriverUrl }, provide, testInfo) {
    const driver = await new Builder()
      .disableEnvironmentOverrides()
      .usingServer(webDriverUrl)
      .withCapabilities(CAPABILITIES)
      .build();
    try {
      await provide(new WebKitWindow(driver));
      if (testInfo.status !== 'passed')
        await writeFile(testInfo.outputPath('webkit.png'), await driver.takeScreenshot(), 'base64');
    } finally {
      await driver.quit();
    }
  },
});
