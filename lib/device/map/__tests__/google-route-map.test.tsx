import { fireEvent, render, screen } from '@testing-library/react-native';

import { GoogleRouteMap } from '../google-route-map';
import { MAP_STYLES } from '../map-style';
import { getPhoneRouteMap } from '../phone-route-map';

const mockCommands = { animateCamera: jest.fn(), fitToCoordinates: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCommands);
    return <View testID="map" {...props} />;
  }
  const Polyline = (props) => <View testID="polyline" {...props} />;
  return { __esModule: true, default: MapView, Polyline, Marker: View, PROVIDER_GOOGLE: 'google' };
});

const createPoint = (latitude) => ({ latitude, longitude: 0 });
const SECTIONS = [[1, 2].map(createPoint), [3, 4].map(createPoint)];

function createMap(props) {
  const defaults = { sections: SECTIONS, isLive: true, scheme: 'light', onLoad() {} };
  return <GoogleRouteMap {...defaults} insets={{ top: 0, bottom: 0 }} {...props} />;
}

async function renderReadyMap(props) {
  await render(createMap(props));
  await fireEvent(screen.getByTestId('map'), 'layout');
  await fireEvent(screen.getByTestId('map'), 'mapReady');
}

beforeEach(() => jest.clearAllMocks());

test('a build without a key has no map', () => {
  expect(getPhoneRouteMap()).toBeNull();
});

test('draws one line for each section', async () => {
  await render(createMap());

  expect(screen.getAllByTestId('polyline').map(({ props }) => props.coordinates)).toEqual(SECTIONS);
});

test('uses the Google provider with the style of the colour scheme', async () => {
  await render(createMap({ scheme: 'dark' }));

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    customMapStyle: MAP_STYLES.dark,
  });
});

test('sends no camera command before the map is ready', async () => {
  await render(createMap());

  expect(mockCommands.animateCamera).not.toHaveBeenCalled();
});

test('a finished route is fitted to the view', async () => {
  await renderReadyMap({ isLive: false });

  expect(mockCommands.fitToCoordinates).toHaveBeenCalledWith(SECTIONS.flat(), expect.any(Object));
});

test('a live map follows the last point', async () => {
  await renderReadyMap();
  await screen.rerender(createMap({ sections: [...SECTIONS, [createPoint(5)]] }));

  expect(mockCommands.animateCamera).toHaveBeenLastCalledWith({ center: createPoint(5) });
});

test('a live map stays where the user moved it', async () => {
  await renderReadyMap();
  await fireEvent(screen.getByTestId('map'), 'regionChangeStart', {}, { isGesture: true });
  await screen.rerender(createMap({ sections: [...SECTIONS, [createPoint(5)]] }));

  expect(mockCommands.animateCamera).toHaveBeenLastCalledWith({ center: createPoint(4) });
});
