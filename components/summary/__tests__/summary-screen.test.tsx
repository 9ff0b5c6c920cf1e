import { fireEvent, screen } from '@testing-library/react-native';

import { START_COORDINATE } from '@/dev/simulated/move-coordinate';
import { flushUpdates, pressControl, renderApp } from '@/test/render-app';
import { createTestPhone, seedDatabase } from '@/test/test-phone';
import { insertStraightWalk } from '@/test/walks';

const HIDDEN = { includeHiddenElements: true };

async function renderWithWalk(initialUrl, walk = {}) {
  const phone = await createTestPhone();
  await seedDatabase(phone, (session) =>
    insertStraightWalk(session, {
      id: 'morning',
      start: '2027-01-10T07:30',
      distanceM: 2500,
      ...walk,
    }),
  );
  return renderApp({ phone, initialUrl });
}

test('the summary shows the figures of the walk', async () => {
  await renderWithWalk('/summary/morning');

  for (const label of ['Distance: 2.50 km', 'Duration: 25:00', 'Pace /km: 10:00', 'Steps: 3,333']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('the summary lists whole splits and the remainder', async () => {
  await renderWithWalk('/summary/morning');

  expect(screen.getByLabelText(/^km 2: 10 minutes/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^0.50 km: 10 minutes/)).toBeOnTheScreen();
});

test('a walk that just finished is celebrated', async () => {
  await renderWithWalk('/summary/morning?celebrate=1');

  expect(screen.getByTestId('confetti', HIDDEN)).toBeOnTheScreen();
});

test('a history row opens its summary without the celebration', async () => {
  const { getPathname } = await renderWithWalk('/walks');

  await pressControl(/^Walk, Today/);

  expect(getPathname()).toBe('/summary/morning');
  expect(screen.queryByTestId('confetti', HIDDEN)).toBeNull();
});

test('the route is shared as a GPX file', async () => {
  const { phone } = await renderWithWalk('/summary/morning');

  await pressControl('Share route');

  expect(phone.files.sharedFiles).toEqual([
    {
      fileName: 'paceful-walk-2027-01-10-0730.gpx',
      mimeType: 'application/gpx+xml',
      text: expect.stringContaining(
        `<trkpt lat="${START_COORDINATE.latitude.toFixed(7)}" lon="${START_COORDINATE.longitude.toFixed(7)}">`,
      ),
    },
  ]);
});

test('a walk without a route has nothing to share', async () => {
  await renderWithWalk('/summary/morning', { hasRoute: false });

  expect(screen.getByText(/estimated from your steps/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share route' })).toBeNull();
});

test('a deleted walk leaves the history', async () => {
  await renderWithWalk('/walks');
  await pressControl(/^Walk, Today/);

  await pressControl('Delete');
  await pressControl('Delete walk');

  expect(await screen.findByText('No walks yet')).toBeOnTheScreen();
});

test('a double tap on a history row opens one summary', async () => {
  const { getPathname } = await renderWithWalk('/walks');
  const row = screen.getByRole('button', { name: /^Walk, Today/ });
  await fireEvent.press(row);
  await fireEvent.press(row);
  await flushUpdates();

  await pressControl('Done');

  expect(getPathname()).toBe('/walks');
});

test('a walk with neither a route nor steps says that only its time was recorded', async () => {
  await renderWithWalk('/summary/morning', { hasRoute: false, distanceM: 0 });

  expect(screen.getByText(/only its time was recorded/)).toBeOnTheScreen();
});

test('the splits of a long walk are collapsed until they are expanded', async () => {
  await renderWithWalk('/summary/morning', { distanceM: 12_000, durationSec: 7200 });
  expect(screen.getAllByLabelText(/^km \d+: /)).toHaveLength(5);

  await pressControl('Show all 12 splits');

  expect(screen.getAllByLabelText(/^km \d+: /)).toHaveLength(12);
});
