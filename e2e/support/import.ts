import type { Page } from '@playwright/test';
import { getButton } from './player';

export const CSV_HEADER = 'question,option a,option b,option c,option d,answer,solution';

/** The first dry run also starts the server's spreadsheet worker. */
const DRY_RUN_TIMEOUT_MS = 120_000;

/** Presses `buttonName`, answers the file chooser with `content`, and waits for the dry run. */
export async function chooseFile(
  page: Page,
  buttonName: string,
  content: string[] | Buffer,
  name = 'questions.csv',
): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  const buffer = Array.isArray(content) ? Buffer.from(content.join('\r\n')) : content;
  const dryRunResponse = page.waitForResponse('**/dry-run', { timeout: DRY_RUN_TIMEOUT_MS });
  await (await chooserEvent).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  await dryRunResponse;
}

/** Chooses a value in the `SelectField` labelled `label`. */
export async function selectChoice(
  page: Page,
  label: string,
  choiceName: string | RegExp,
): Promise<void> {
  await page.getByRole('button', { name: `${label}: ` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: choiceName, exact: true }).click();
}
