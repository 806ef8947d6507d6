import { expect, test } from './support/fixtures';
import { getButton } from './support/player';

test('the pattern form shows totals, field errors and misfit mocks without moving the field', async ({
  page,
  signIn,
}) => {
  await signIn({ isEditor: true });
  await page.goto('/editor/patterns/agniveer-army-gd');
  const section = page.getByRole('group', { name: 'Logical Reasoning' });

  const countField = section.getByLabel('Questions', { exact: true });
  await countField.fill('10');
  const fieldBounds = await countField.boundingBox();
  await expect(page.getByRole('group', { name: 'Total marks: 110' })).toBeVisible();
  await getButton(page, /6 mocks do not fit/).click();
  await expect(page.getByText(/Agniveer.* Mock 6/)).toBeVisible();
  await getButton(page, 'Close').click();
  expect(await countField.boundingBox()).toEqual(fieldBounds);

  await section.getByLabel('Penalty').fill('one third');
  await expect(section.getByText('Like 0, 0.25 or 1/3')).toBeVisible();
});

test('an editor builds a mock, replaces a question and publishes it', async ({ page, signIn }) => {
  await signIn({ isEditor: true, targetExamIds: ['ssc-mts'] });
  await page.goto('/editor/mocks/new?examId=ssc-mts');
  await page.getByLabel('Title in English').fill('MTS Revision Mock');
  await page.getByLabel('Title in Hindi').fill('MTS रिवीज़न मॉक');
  await getButton(page, 'Create and fill').click();
  await expect(page.getByText('90 / 90')).toBeVisible();

  await page.getByRole('button', { name: /^1 / }).click();
  await getButton(page, 'Replace with a similar one').click();
  await expect(page.getByText('Question replaced.')).toBeVisible();
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Unpublish')).toBeVisible();

  await page.goto('/mocks');
  await expect(page.getByText('MTS Revision Mock')).toBeVisible();
});

test('an editor schedules a published mock and cancels it', async ({ page, signIn }) => {
  await signIn({ isEditor: true });
  await page.goto('/editor/live/new?mockId=ssc-chsl-mock-6');
  await getButton(page, 'Schedule').click();
  await getButton(page, 'Use them').click();
  const card = page.getByRole('group', { name: 'SSC CHSL Mock 6' });
  await expect(card.getByText(/7:00 pm – 8:00 pm IST/)).toBeVisible();

  await card.getByRole('button', { name: 'Cancel exam' }).click();
  await getButton(page, 'Yes, cancel').click();
  await expect(card.getByText('Cancelled')).toBeVisible();
});
