const { expect } = require('@playwright/test');

const STAGE_LABELS = [
  'Matched',
  'Opened',
  'Replied',
  'Sustained',
  'Asked out',
  'Met up',
];

/** What a user does in the browser preview, and in its dev panel. */
exports.PreviewPage = class PreviewPage {
  constructor(page) {
    this.page = page;
  }

  /** Opens a fresh install, with the fake clock at the local time `startTime`. */
  async openApp(startTime) {
    await this.page.addInitScript(time => {
      const state = { clockOffsetMs: new Date(time) - Date.now() };
      localStorage['dev-state'] ??= JSON.stringify({ state, version: 0 });
    }, startTime);
    await this.page.goto('/');
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    const exposedElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text)
      .and(exposedElements)
      .filter({ visible: true });
  }

  pressControl(name, role) {
    return this.getControl(name, role).click();
  }

  openTab(name) {
    return this.pressControl(name, 'tab');
  }

  fillField(label, text) {
    return this.getControl(label, 'textbox').fill(String(text));
  }

  waitForSheetClosed() {
    return expect(this.page.locator('[aria-modal]')).toHaveCount(0);
  }

  async closeSheet() {
    await this.pressControl('Close');
    await this.waitForSheetClosed();
  }

  async enterEstimate(counts) {
    for (const [index, count] of counts.entries()) {
      await this.fillField(STAGE_LABELS[index], count);
    }
  }

  async pickPhotos(files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControl('Add photos');
    await (await fileChooser).setFiles(files);
  }

  toggleDevPanel() {
    return this.page.getByText('Dev panel').click();
  }

  async pressDevControl(name, role) {
    await this.toggleDevPanel();
    await this.pressControl(name, role);
    await this.toggleDevPanel();
  }

  async loadSample(name) {
    await this.toggleDevPanel();
    await Promise.all([
      this.page.waitForEvent('load'),
      this.pressControl(name),
    ]);
    await expect(this.getText('Mission HQ')).toBeVisible();
  }

  async setModelMode(mode) {
    await this.toggleDevPanel();
    await this.pressControl(mode, 'radio');
    await expect(this.getControl(mode, 'radio')).toBeChecked();
    await this.toggleDevPanel();
  }
};
