import { expect } from '@playwright/test';
import { test } from '../support/browser/test.js';

test('a long form scrolls to the required question that was skipped', async ({ app, server }) => {
  const { participant, run } = await server.insertEnrolment({ status: 'attending' });
  const { formId } = await server.insertEvaluation(run);
  const questions = Array.from({ length: 15 }, (_, index) => ({
    formId,
    id: `question-${index + 1}`,
    type: 'rating',
    label: `How was part ${index + 1}?`,
    required: true,
  }));
  await server.importRows({ questions });
  await app.signIn(participant);
  await app.pressControl(/^How was First Aid/);
  const getRating = (label) => app.getControl(label, 'radiogroup').getByRole('radio', { name: '4' });
  for (const { label } of questions.toSpliced(5, 1)) await getRating(label).click();

  await expect(app.getControl('Submit')).toBeDisabled();
  await app.pressControl('Go to question 6');
  await expect(getRating('How was part 6?')).toBeInViewport();
  await getRating('How was part 6?').click();
  await expect(app.getControl('Submit')).toBeEnabled();
});
