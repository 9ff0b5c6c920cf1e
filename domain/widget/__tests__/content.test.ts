import { createWidgetContent } from '../content';
import { LOCALE, SNAPSHOT } from './sample-snapshot';

function createContent(changes) {
  return createWidgetContent({ ...SNAPSHOT, ...changes }, SNAPSHOT.takenAtMs, LOCALE);
}

it('shows the figures with their date and time in the full style', () => {
  expect(createContent()).toEqual({
    header: '10 Jan, 23:50',
    steps: '8,380',
    caption: 'of 10,000 steps',
    progress: 0.838,
    details: [
      { metric: 'distance', text: '5.00 km' },
      { metric: 'calories', text: '335 kcal' },
    ],
    accessibilityLabel: expect.stringMatching(
      /^8,380 of 10,000 steps, 5 \w+, 335 \w+, as of 10 Jan, 23:50$/,
    ),
  });
});

it('has no details in the steps style', () => {
  expect(createContent({ style: 'steps' }).details).toEqual([]);
});

it('uses the units of the snapshot', () => {
  expect(createContent({ units: 'imperial' }).details[0].text).toBe('3.11 mi');
});

it('says that the goal is reached and caps the progress', () => {
  expect(createContent({ steps: 12_000 })).toMatchObject({ caption: 'Goal reached', progress: 1 });
});

it('field case 7: yesterday’s 8,380 steps are not shown at 00:15', () => {
  const content = createWidgetContent(SNAPSHOT, new Date('2027-01-11T00:15').getTime(), LOCALE);
  expect(JSON.stringify(content)).not.toContain('380');
  expect(content).toMatchObject({ steps: '–', caption: 'Tap to update', progress: 0, details: [] });
});

it('shows no figure without a snapshot', () => {
  expect(createWidgetContent(null, 0, LOCALE)).toMatchObject({ steps: '–', details: [] });
});
