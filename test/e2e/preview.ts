import AxeBuilder from '@axe-core/playwright';
import {
  test as baseTest,
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

import { DEMO_PIN } from '../../dev/demoPin';

const SCREENSHOT_DIRECTORY = 'dist/screenshots';
/** The last size and colour scheme are the ones in which the flow continues. */
const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
/** Exceeds the duration of every transition. */
const TRANSITION_TIMEOUT_MS = 250;

type Role = Parameters<Locator['getByRole']>[0];

/**
 * The preview page: the app in its frame, and the simulator panel beside it. The phone's clock
 * starts at a fixed date and moves only in `advanceTime`, so no flow depends on the machine's speed.
 */
export class Preview {
  readonly phone: FrameLocator;
  readonly simulator: Locator;

  constructor(readonly page: Page) {
    this.phone = page.frameLocator('.phone');
    this.simulator = page.locator('#simulator');
  }

  async openFreshInstall(query = '') {
    await this.page.goto(`/?clock=manual&${query}`, { timeout: 0 });
    await this.simulator.getByRole('heading', { level: 1 }).waitFor({ timeout: 0 });
    await this.simulator
      .locator('details')
      .evaluateAll((sections) => sections.forEach((section) => section.setAttribute('open', '')));
  }

  /** Opens the demo data and unlocks the app. */
  async openDemo(platform = 'android') {
    await this.openFreshInstall(`data=demo&os=${platform}`);
    await this.unlockNewProcess();
  }

  private async unlockNewProcess() {
    await this.enterPin();
    await this.getText('Recent activity').waitFor();
    // The clap alarm counts as armed after its first audio.
    await this.advanceTime(1);
  }

  getText(text: string | RegExp) {
    return this.phone.getByText(text).filter({ visible: true }).first();
  }

  async pressControl(role: Role, name: string | RegExp) {
    await this.phone.getByRole(role, { name, exact: true }).click();
  }

  async pressButton(name: string | RegExp) {
    await this.pressControl('button', name);
  }

  async openTab(name: string) {
    await this.pressControl('tab', name);
  }

  async enterPin(pin = DEMO_PIN) {
    // The previous entry is cleared once it has been checked.
    await expect(this.phone.getByRole('button', { name: 'Delete', exact: true })).toBeDisabled();
    for (const key of [...pin, 'Confirm']) {
      await this.pressButton(key);
    }
  }

  async pressSimulatorButton(name: string) {
    await this.simulator.getByRole('button', { name, exact: true }).click();
  }

  async setSimulatorCheckbox(name: string, isChecked: boolean) {
    const checkbox = this.simulator.getByRole('checkbox', { name, exact: true });
    // The panel shows a change made by the app only after its next refresh.
    await expect(checkbox).toBeChecked({ checked: !isChecked });
    await checkbox.setChecked(isChecked);
  }

  async submitSimulatorText(name: string, text: string) {
    await this.simulator.getByRole('textbox', { name, exact: true }).fill(text);
    await this.pressSimulatorButton(name);
  }

  async advanceTime(seconds: number) {
    for (let elapsedSeconds = 0; elapsedSeconds < seconds; elapsedSeconds += 1) {
      await this.pressSimulatorButton('Skip 1 s');
    }
  }

  /** Starts a new process and unlocks the app. */
  async restartApp() {
    await this.pressSimulatorButton('Restart the app’s process');
    await this.unlockNewProcess();
  }

  async scrollToText(text: string | RegExp, block: ScrollLogicalPosition = 'center') {
    await this.getText(text).evaluate((element, options) => element.scrollIntoView(options), {
      block,
    });
  }

  /** Expects `expectedText` on screen; then runs axe, or saves pictures named `screenName`. */
  async checkScreen(screenName: string, expectedText: string | RegExp) {
    await expect(this.getText(expectedText)).toBeVisible();
    await this.page.mouse.move(0, 0);
    if (baseTest.info().project.name === 'screenshots') {
      await this.saveScreenshots(screenName);
    } else {
      await this.checkAccessibility(screenName);
    }
  }

  private async waitForTransitions() {
    await this.page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    // A busy page may not have drawn a frame during the timeout.
    await this.page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
  }

  private async checkAccessibility(screenName: string) {
    await this.waitForTransitions();
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .include(['.phone', '#root'])
      .analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
    expect.soft(findings, `axe findings on ${screenName}`).toEqual([]);
  }

  private async saveScreenshots(screenName: string) {
    const frame = this.page.locator('.phone');
    for (const { width, height } of SCREEN_SIZES) {
      const style = `width: ${width}px; height: ${height}px; border-radius: 0`;
      await frame.evaluate((element, value) => element.setAttribute('style', value), style);
      for (const colorScheme of COLOR_SCHEMES) {
        await this.page.emulateMedia({ colorScheme });
        await this.waitForTransitions();
        await frame.screenshot({
          path: `${SCREENSHOT_DIRECTORY}/${screenName}.${width}.${colorScheme}.png`,
        });
      }
    }
  }
}

/** Fails a test during which the page logged an error. */
export const test = baseTest.extend<{ preview: Preview }>({
  preview: async ({ page }, provideFixture) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await provideFixture(new Preview(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
