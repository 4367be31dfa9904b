import { createCourtMap } from '@dinkbook/mobile/src/platform/courtMap';
import { expect, test } from '@jest/globals';
import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

jest.mock('@rnmapbox/maps', () => ({
  MapView: 'MapView',
  Camera: 'Camera',
  ShapeSource: 'ShapeSource',
  CircleLayer: 'CircleLayer',
  StyleURL: { Dark: 'dark', Street: 'street' },
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
}));

const RIVERSIDE = { id: 'riverside', name: 'Riverside Park', lat: 39.8, lng: -89.7 };
const EASTSIDE = { id: 'eastside', name: 'Eastside Rec Center', lat: 39.7, lng: -89.6 };

function renderMap(props = {}) {
  const CourtMap = createCourtMap('pk.token');
  const pins = [RIVERSIDE, EASTSIDE];
  return renderAsync(<CourtMap pins={pins} isDark pinColor="blue" onLoad={jest.fn()} {...props} />);
}

const getElement = (type: string) => screen.UNSAFE_getByType(type);

test('mounts no map and leaves telemetry alone until the token is set', async () => {
  setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(setAccessToken).toHaveBeenCalledWith('pk.token');
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});

test('turns telemetry off once the token is set', async () => {
  await renderMap();

  expect(setTelemetryEnabled.mock.calls).toEqual([[false]]);
});

test('renders nothing when the token cannot be set', async () => {
  setAccessToken.mockRejectedValueOnce(new Error('Invalid token'));

  await renderMap();

  expect(screen.toJSON()).toBeNull();
});

test('frames all the pins, longitude first', async () => {
  await renderMap();

  expect(getElement('Camera').props.bounds).toEqual({ ne: [-89.6, 39.8], sw: [-89.7, 39.7] });
});

test('centres on a single pin', async () => {
  await renderMap({ pins: [RIVERSIDE] });

  expect(getElement('Camera').props.centerCoordinate).toEqual([-89.7, 39.8]);
});

test('reports the court of a pressed pin', async () => {
  const onPinPress = jest.fn();
  await renderMap({ onPinPress });
  const source = getElement('ShapeSource');

  fireEvent(source, 'press', { features: [source.props.shape.features[1]] });

  expect(onPinPress).toHaveBeenCalledWith(EASTSIDE.id);
});

test('reports the load although a loading error came first', async () => {
  const onLoad = jest.fn();
  await renderMap({ onLoad });

  fireEvent(getElement('MapView'), 'mapLoadingError');
  fireEvent(getElement('MapView'), 'didFinishLoadingMap');

  expect(onLoad).toHaveBeenCalledTimes(1);
});
