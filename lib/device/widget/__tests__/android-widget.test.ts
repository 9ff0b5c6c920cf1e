import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { LOCALE, SNAPSHOT } from '@/domain/widget/__tests__/sample-snapshot';
import { MemoryStorage } from '@/test/fakes/memory-storage';

import { PALETTES } from '../../../theme';
import { saveSnapshot } from '../../../widget/snapshot-storage';
import { createPhoneWidgetPublisher } from '../phone-widget.android';

// Only the native module is replaced, so the library's own code builds and validates the tree.
jest.mock('react-native-android-widget', () =>
  jest.requireActual('react-native-android-widget/lib/commonjs'),
);
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() },
}));

const WIDGET_INFO = { widgetName: 'TodayWidget', widgetId: 7, width: 150, height: 180 };
const FULL_TEXTS = ['10 Jan, 23:50', '8,380', 'of 10,000 steps', '5.00 km', '335 kcal'];
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function createPublisher(nowMs, storage = new MemoryStorage()) {
  return createPhoneWidgetPublisher({ clock: { now: () => nowMs }, locale: LOCALE, storage });
}

async function drawPublished(snapshot, width = WIDGET_INFO.width) {
  AndroidWidget.getWidgetInfo.mockResolvedValue([{ ...WIDGET_INFO, width }]);
  await createPublisher(SNAPSHOT.takenAtMs).publish(snapshot);
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}

async function drawStoredAt(localTime) {
  const storage = new MemoryStorage();
  await saveSnapshot(storage, SNAPSHOT);
  createPublisher(new Date(localTime).getTime(), storage);
  await registerHeadlessTask.mock.lastCall[1]()({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' });
  return AndroidWidget.drawWidgetById.mock.lastCall[0];
}

function listTexts({ type, props, children = [] }) {
  return type === 'TextWidget' ? [props.text] : children.flatMap(listTexts);
}

beforeEach(() => AndroidWidget.drawWidgetById.mockClear());

it.each([150, 300])('draws the full style at a width of %i dp', async (width) => {
  expect(listTexts((await drawPublished(SNAPSHOT, width)).light)).toEqual(FULL_TEXTS);
});

it('draws only steps in the steps style', async () => {
  const { light } = await drawPublished({ ...SNAPSHOT, style: 'steps' });
  expect(listTexts(light)).toEqual(['10 Jan, 23:50', '8,380', 'of 10,000 steps']);
});

it.each(['light', 'dark'])('draws the %s theme', async (colorScheme) => {
  const { props } = (await drawPublished(SNAPSHOT))[colorScheme];
  expect(props.backgroundColor).toBe(PALETTES[colorScheme].surface);
});

it('draws no figure when it is cleared', async () => {
  expect(listTexts((await drawPublished(null)).light)).toEqual([
    'Paceful',
    '–',
    'Tap to get started',
  ]);
});

it('redraws the stored snapshot in the headless task', async () => {
  expect(listTexts((await drawStoredAt('2027-01-10T23:55')).light)).toEqual(FULL_TEXTS);
});

it('field case 7: a redraw at 00:15 drops yesterday’s figures', async () => {
  const { light } = await drawStoredAt('2027-01-11T00:15');
  expect(listTexts(light)).toEqual(['Paceful', '–', 'Tap to update']);
});
