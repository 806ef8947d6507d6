import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { formatNumber } from '@/src/lib/i18n/format';
import {
  advanceServerClock,
  getAnswerKeys,
  getChosenIndexes,
  getSignInCode,
} from './support/backend';
import { getServerTimeMs } from './support/live';
import { answerQuestions, getAttemptId, getButton, getOptions } from './support/player';
import { getTab } from './support/study';
import { UnreliableNetwork } from './week-network';

interface ExpectedResult {
  score: number;
  maxScore: number;
  wrongCount: number;
}

/** The app on a device with an unreliable network, whose clock moves with the server's. */
export class AppDriver {
  readonly network: UnreliableNetwork;

  constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {
    this.network = new UnreliableNetwork(page);
  }

  async install(): Promise<void> {
    await this.page.clock.install({ time: await getServerTimeMs() });
    await this.network.install();
  }

  /** Ends the process without any cleanup, and launches the app from its icon. */
  async launch(): Promise<void> {
    await this.page.goto('/');
  }

  async terminate(): Promise<void> {
    await this.page.goto('about:blank');
  }

  /** Moves both clocks to `timeMs`. A running app keeps running. */
  async advanceClocksTo(timeMs: number): Promise<void> {
    const { isReachable } = this.network;
    // A response between the two moves would synchronize the app with only one of them applied.
    this.network.isReachable = false;
    const durationMs = timeMs - (await getServerTimeMs());
    await advanceServerClock(durationMs);
    await this.page.clock.fastForward(durationMs);
    this.network.isReachable = isReachable;
  }

  /** Matches on the current screen only; the screens under it stay mounted. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).and(this.page.locator(':visible:not([aria-hidden=true] *)'));
  }

  async press(name: string | RegExp): Promise<void> {
    await getButton(this.page, name).click();
  }

  async confirm(name: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async openTab(tab: 'home' | 'mocks' | 'live' | 'practice' | 'analysis'): Promise<void> {
    await getTab(this.page, this.t(`${tab}.tab`)).click();
  }

  async goBack(): Promise<void> {
    await this.press(this.t('common.back'));
  }

  async submitSignInCode(email: string): Promise<void> {
    const codeField = this.page.getByRole('textbox', { name: this.t('auth.codeLabel') });
    await expect(codeField).toBeVisible();
    await codeField.fill(await getSignInCode(email));
    await getButton(this.page, this.t('auth.signIn')).last().click();
  }

  /** Answers from the question at `startIndex` on. See `getChosenIndexes` for `outcomes`. */
  async answer(outcomes: string, startIndex = 0): Promise<void> {
    await expect(getOptions(this.page, this.t)).toHaveCount(4);
    const keys = await getAnswerKeys(getAttemptId(this.page));
    const answeredKeys = keys.slice(startIndex, startIndex + outcomes.length);
    await answerQuestions(this.page, this.t, getChosenIndexes(answeredKeys, outcomes));
  }

  /** `wrongCount` reveals a lost wrong answer, which changes no score without negative marking. */
  async expectResult({ score, maxScore, wrongCount }: ExpectedResult): Promise<void> {
    const values = { score: formatNumber(score), maxScore: formatNumber(maxScore) };
    await expect(this.page.getByLabel(this.t('results.scoreLabel', values))).toBeVisible();
    await expect(
      this.page.getByRole('group', {
        name: `${this.t('common.wrong')}: ${wrongCount}`,
        exact: true,
      }),
    ).toBeVisible();
  }
}
