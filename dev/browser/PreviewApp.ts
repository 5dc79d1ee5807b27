import type { Locator, Page } from '@playwright/test';

import type { StandInServer } from '@/dev/server/standInServer';
import type { Translations } from '@/locales/en';
import type { Level } from '@/types/catalogue';
import type { TabParamList } from '@/types/navigation';
import type { PracticeMode } from '@/types/practice';

/** A B1 dialogue of the fixture, with eight sentences. */
export const SAMPLE_TITLE = 'A mix-up at the café';

/** A page object: operates the exported preview as a learner would. */
export class PreviewApp {
  constructor(
    readonly page: Page,
    readonly server: StandInServer,
    readonly strings: Translations,
    private readonly url: string,
  ) {}

  async launch(): Promise<void> {
    await this.page.goto(this.url);
  }

  /** Reloads once IndexedDB has committed the writes in progress. */
  async relaunch(): Promise<void> {
    await this.page.evaluate(
      () =>
        new Promise((resolve) => {
          const request = indexedDB.open('hanmadi-storage');
          request.addEventListener('success', () =>
            request.result
              .transaction('values')
              .objectStore('values')
              .count()
              .addEventListener('success', () => resolve(null)),
          );
        }),
    );
    await this.page.reload();
  }

  async launchAndOnboard(level: Level = 'B1'): Promise<void> {
    await this.launch();
    await this.page.getByRole('radio', { name: level }).click();
    await this.pressButton(this.strings.onboarding.start);
  }

  async launchIntoSampleDialogue(): Promise<void> {
    await this.launchAndOnboard();
    await this.openDialogue(SAMPLE_TITLE);
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getSentenceRow(sentenceIndex: number): Locator {
    return this.page.getByTestId('sentence-row').nth(sentenceIndex);
  }

  async pressButton(name: string): Promise<void> {
    await this.getButton(name).click();
  }

  async pressSentence(sentenceIndex: number): Promise<void> {
    await this.getSentenceRow(sentenceIndex).getByRole('button').first().click();
  }

  async toggleStar(sentenceIndex: number): Promise<void> {
    await this.getSentenceRow(sentenceIndex).getByRole('switch').click();
  }

  async selectMode(mode: PracticeMode): Promise<void> {
    await this.page
      .getByRole('radio', { name: this.strings.player.modes[mode], exact: true })
      .click();
  }

  async selectSpeed(label: string): Promise<void> {
    await this.page.getByRole('button', { name: this.strings.player.speed }).click();
    await this.page.getByRole('radio', { name: label }).click();
  }

  async openTab(tabName: keyof TabParamList): Promise<void> {
    await this.page.getByRole('tab', { name: this.strings.tabs[tabName] }).click();
  }

  /** Opens a dialogue of the level that Browse shows. */
  async openDialogue(title: string): Promise<void> {
    await this.openTab('Browse');
    await this.page.getByRole('searchbox').fill(title);
    await this.page.getByRole('button', { name: title }).click();
  }

  async closeSheet(): Promise<void> {
    const sheet = this.page.getByRole('dialog');
    await sheet.getByRole('button', { name: this.strings.common.close, exact: true }).click();
    await sheet.waitFor({ state: 'detached' });
  }

  /** Blocks only the API: the browser's offline mode would also block the bundled assets. */
  async setOnline(isOnline: boolean): Promise<void> {
    this.server.setFaults(isOnline ? [] : [{ pathPrefix: '/', kind: 'error' }]);
    await this.page.evaluate((value) => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true });
      dispatchEvent(new Event(value ? 'online' : 'offline'));
    }, isOnline);
  }
}
