import { runInNewContext } from 'node:vm';

import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { createWidget } from 'expo-widgets';

import { LOCALE, SNAPSHOT } from '@/domain/widget/__tests__/sample-snapshot';

import { PALETTES } from '../../../theme';
// The file extension selects the iOS implementation under either platform's preset.
import { createPhoneWidgetPublisher } from '../phone-widget.ts';

jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('@expo/ui/swift-ui', () => ({}));

/** Views that the widget extension can draw. */
const VIEW_NAMES = ['HStack', 'VStack', 'Image', 'ProgressView', 'Spacer', 'Text'];

async function publishTimeline(snapshot) {
  const clock = { now: () => SNAPSHOT.takenAtMs };
  await createPhoneWidgetPublisher({ clock, locale: LOCALE }).publish(snapshot);
  return createWidget.mock.results.at(-1).value.updateTimeline.mock.lastCall[0];
}

/** Evaluates the compiled layout as the extension does: in a context without the app's modules. */
function evaluateLayout(props, environment = {}) {
  const createNode = (type, nodeProps) => ({ type, ...nodeProps });
  const layout = runInNewContext(`(${createWidget.mock.lastCall[1]})`, {
    ...modifiers,
    ...Object.fromEntries(VIEW_NAMES.map((name) => [name, name])),
    _jsx: createNode,
    _jsxs: createNode,
  });
  return layout(props, { widgetFamily: 'systemSmall', colorScheme: 'light', ...environment });
}

function listTexts(node) {
  if (node?.type === 'Text') return [node.children];
  return [node?.children ?? []].flat(2).flatMap(listTexts);
}

it.each(['systemSmall', 'systemMedium'])('draws the full style in %s', async (widgetFamily) => {
  const [{ props }] = await publishTimeline(SNAPSHOT);
  expect(listTexts(evaluateLayout(props, { widgetFamily }))).toEqual([
    '10 Jan, 23:50',
    '8,380',
    'of 10,000 steps',
    '5.00 km',
    '335 kcal',
  ]);
});

it('draws only steps in the steps style', async () => {
  const [{ props }] = await publishTimeline({ ...SNAPSHOT, style: 'steps' });
  expect(listTexts(evaluateLayout(props))).toEqual(['10 Jan, 23:50', '8,380', 'of 10,000 steps']);
});

it.each(['light', 'dark'])('uses the %s palette', async (colorScheme) => {
  const [{ props }] = await publishTimeline(SNAPSHOT);
  expect(evaluateLayout(props, { colorScheme }).modifiers).toContainEqual(
    modifiers.containerBackground(PALETTES[colorScheme].surface, 'widget'),
  );
});

it('field case 7: the timeline drops the figures at midnight', async () => {
  const [, { date, props }] = await publishTimeline(SNAPSHOT);
  expect(date).toEqual(new Date('2027-01-11T00:00'));
  expect(listTexts(evaluateLayout(props))).toEqual(['Paceful', '–', 'Tap to update']);
});

it('replaces the timeline with one empty entry when it is cleared', async () => {
  const timeline = await publishTimeline(null);
  expect(timeline.map(({ props }) => listTexts(evaluateLayout(props)))).toEqual([
    ['Paceful', '–', 'Tap to get started'],
  ]);
});

it('draws the placeholder, which has no props', async () => {
  await publishTimeline(null);
  expect(listTexts(evaluateLayout({}))).toEqual(['Paceful']);
});
