import { expect, openApp, test } from './preview';
import { simulateWalk } from './simulate-walk';

/** Day 1 of weight loss at level 1: 300 s, then 16% of 80 minutes at 860 s/km, then 300 s. */
const SESSION_DURATION_SEC = 1380;

function getButton(page, name) {
  return page.getByRole('button', { name });
}

test('a plan from the server is walked for a day, and a video unlocks the next', async ({
  page,
}) => {
  await openApp(page);
  await getButton(page, 'Create my first plan').click();
  await page.getByRole('radio', { name: /Weight loss/ }).click();
  await getButton(page, 'Create plan').click();
  await expect(page.getByText('Week 1 · Weight loss · Level 1')).toBeVisible();

  await getButton(page, 'Start day 1').click();
  await expect(page.getByLabel('Warm-up, in progress')).toBeVisible();
  await simulateWalk(page, {
    durationSec: SESSION_DURATION_SEC,
    speedMps: 1000 / 860,
    stepsPerMinute: 100,
  });
  await expect(page).toHaveURL(/\/summary\/.+\?celebrate=1$/);
  await expect(page.getByLabel(/^Main set, Completed, .*, on pace$/)).toBeVisible();
  const utterances = await page.evaluate(() => window.paceful.phone.speech.utterances);
  expect(utterances.filter((text) => text.includes('You’re at'))).toHaveLength(12);

  await getButton(page, /^Done$/).click();
  await expect(getButton(page, /^Day 1, .*Done/)).toBeVisible();
  await getButton(page, 'New plan').click();
  await page.getByRole('radio', { name: /Watch a short video/ }).click();
  await getButton(page, 'Watch the video').click();
  await getButton(page, 'Archive and create').click();

  await expect(page.getByText('Week 2 · Weight loss · Level 1')).toBeVisible();
  await expect(page.getByText(/You finished 1 of 7 days/)).toBeVisible();
});
