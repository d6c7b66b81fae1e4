import type { Locator, Page } from 'playwright-core';

import { CONTROL_ROLES, createNamePattern } from './controlQueries';

export interface Viewport {
  width: number;
  height: number;
}

/** The first load waits for Metro to build the bundle. */
const LOAD_TIMEOUT_MS = 300_000;
const RESIZE_DELAY_MS = 150;

/** Operates the app in a browser by the roles and names that a player perceives. */
export class PreviewPage {
  /** Console warnings, console errors and uncaught exceptions. */
  readonly consoleProblems: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.consoleProblems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) this.consoleProblems.push(message.text());
    });
  }

  async loadApp(url = this.page.url()): Promise<void> {
    await this.page.goto(url, { timeout: LOAD_TIMEOUT_MS });
    await this.page.locator('#root > *').first().waitFor({ timeout: LOAD_TIMEOUT_MS });
  }

  findControl(name: string | RegExp): Locator {
    const pattern = createNamePattern(name);
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name: pattern }))
      .reduce((union, locator) => union.or(locator))
      .first();
  }

  async pressControls(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.findControl(name).click();
  }

  async fillFields(textByLabel: Record<string, string>): Promise<void> {
    for (const [name, text] of Object.entries(textByLabel)) {
      await this.page.getByRole('textbox', { name, exact: true }).fill(text);
    }
  }

  async selectOption(name: string, label: string): Promise<void> {
    await this.page.getByRole('combobox', { name }).selectOption({ label });
  }

  /** Resolves once the app has had time to render for the new size. */
  async resizeViewport(viewport: Viewport): Promise<void> {
    await this.page.setViewportSize(viewport);
    await this.page.waitForFunction((width) => innerWidth === width, viewport.width);
    await this.page.waitForTimeout(RESIZE_DELAY_MS);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Presses "Choose a file" and answers the file picker with `content`. */
  async chooseFile(content: string | Uint8Array): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControls('Choose a file');
    await (
      await fileChooser
    ).setFiles({
      name: 'file',
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    });
  }
}
