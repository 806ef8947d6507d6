import { callApi, createUser } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/player';
import { reportQuestion, takeMock } from '../support/reports';

const NOTES = {
  en: {
    report: 'The solution arrives at a different option.',
    reply: 'You are right. It is withdrawn.',
  },
  hi: { report: 'हल में दूसरा विकल्प सही निकल रहा है।', reply: 'आपकी बात सही है। प्रश्न हटा दिया गया है।' },
};

test('reporting a question', async ({ page, signIn, t, capture, language }) => {
  const user = await signIn();
  await page.goto('/reports');
  await expect(page.getByText(t('reports.emptyTitle'))).toBeVisible();
  await capture('reports-empty');

  const { report: note, reply: editorNote } = NOTES[language];
  const { questionId, attemptId: withdrawnAttemptId } = await reportQuestion(
    user,
    'ssc-mts-mock-5',
    { note },
  );
  await callApi(
    await createUser({ isEditor: true }),
    'POST',
    `/editor/reports/${questionId}/resolve`,
    { action: 'withdraw', editorNote },
  );
  await page.goto(`/result/${withdrawnAttemptId}/solutions`);
  await expect(page.getByText(t('results.withdrawn'))).toBeVisible();
  await capture('results-solutions-withdrawn');

  const { attemptId } = await reportQuestion(user, 'ssc-mts-mock-6', {
    reason: 'translation_error',
  });
  await page.goto(`/result/${attemptId}/solutions`);
  await getButton(page, t('reports.report')).click();
  await expect(getButton(page, t('reports.send'))).toBeInViewport({ ratio: 1 });
  await getButton(page, t('reports.send')).click();
  await expect(page.getByText(t('reports.chooseReason'))).toBeVisible();
  await expect(getButton(page, t('reports.send'))).toBeInViewport({ ratio: 1 });
  await capture('reports-sheet-invalid');

  await page.getByRole('radio', { name: t('reports.reasons.wrong_answer') }).click();
  await page.getByRole('textbox').fill(note);
  await capture('reports-sheet', { narrow: true });

  await getButton(page, t('reports.send')).click();
  await expect(getButton(page, t('reports.seeMine'))).toBeInViewport({ ratio: 1 });
  await capture('reports-duplicate');
  await getButton(page, t('reports.seeMine')).click();
  await expect(page.getByText(editorNote)).toBeVisible();
  await capture('reports', { narrow: true });
});

test('the report queue', async ({ page, signIn, t, capture, language }) => {
  const mockId = 'ssc-chsl-mock-3';
  await takeMock(await createUser(), mockId, 'c');
  await reportQuestion(await createUser(), mockId);
  await reportQuestion(await createUser(), mockId, { note: NOTES[language].report });
  await signIn({ isEditor: true });
  await page.goto('/editor/reports');
  const queueCard = getButton(page, new RegExp(t('reports.reasons.wrong_answer'))).first();
  await expect(queueCard).toBeVisible();
  await capture('editor-reports');

  await queueCard.click();
  await expect(page.getByText(t('editorReports.answerSplit'))).toBeVisible();
  await capture('editor-reports-review', { narrow: true });

  await getButton(page, t('editorQuestions.change.withdrawn.action')).click();
  await expect(getButton(page, t('editorReports.withdraw.confirm'))).toBeInViewport({ ratio: 1 });
  await capture('editor-reports-withdraw');
  await getButton(page, t('common.close')).click();

  await getButton(page, t('editorReports.fix.action')).click();
  await expect(getButton(page, t('editorReports.fix.confirm'))).toBeVisible();
  await capture('editor-reports-fix', { narrow: true });
});
