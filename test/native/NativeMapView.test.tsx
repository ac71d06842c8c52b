import { fireEvent, render, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { MapMarker, MapViewProps } from '../../src/services/map.types';
import { NativeMapView } from '../../src/services/native/NativeMapView';
import { ServicesProvider } from '../../src/services/ServicesProvider';

const mockCamera = { animateToRegion: jest.fn(), fitToCoordinates: jest.fn() };

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => mockCamera);
    return <View {...props} />;
  }
  const UrlTile = props => <View testID="tiles" {...props} />;
  return { __esModule: true, default: MockMapView, Marker: View, Polyline: View, UrlTile };
});

const services = createFakeServices('https://api.example.com');
const TILE_SOURCE = {
  tileUrlTemplate: '/tiles/{z}/{x}/{y}',
  attribution: '© OpenStreetMap contributors',
  minZoom: 12,
  maxZoom: 17,
  tileSize: 512,
};
const COURIER: MapMarker = {
  id: 'a',
  kind: 'courier',
  lat: 1,
  lng: 2,
  accessibilityLabel: 'Mateo',
};

function createMap(props: Partial<MapViewProps>) {
  return (
    <ServicesProvider services={services}>
      <NativeMapView accessibilityLabel="Map" tileSource={TILE_SOURCE} {...props} />
    </ServicesProvider>
  );
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(createMap(props));
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
  fireEvent(screen.getByLabelText('Map'), 'layout');
}

function dragMapTo(latitude: number, longitude: number) {
  fireEvent(screen.getByLabelText('Map'), 'touchStart');
  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', { latitude, longitude });
}

beforeEach(() => jest.clearAllMocks());

test('loads a relative tile address from the API', () => {
  renderReadyMap();

  expect(screen.getByTestId('tiles').props.urlTemplate).toBe(
    'https://api.example.com/tiles/{z}/{x}/{y}',
  );
});

test('covers Apple Maps with a grid when the server has no tiles', () => {
  renderReadyMap({ tileSource: { ...TILE_SOURCE, tileUrlTemplate: null } });

  expect(screen.getByTestId('tiles').props.urlTemplate).toMatch(/^data:image\/png/);
});

test('shows the attribution', () => {
  renderReadyMap();

  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

test('fits the markers once the map is ready', () => {
  renderReadyMap({ markers: [COURIER] });

  expect(mockCamera.fitToCoordinates.mock.lastCall[0]).toContainEqual({
    latitude: 1,
    longitude: 2,
  });
});

test('does not fit the markers before the map has a size', () => {
  render(createMap({ markers: [COURIER] }));

  fireEvent(screen.getByLabelText('Map'), 'mapReady');

  expect(mockCamera.fitToCoordinates).not.toHaveBeenCalled();
});

test('leaves the camera alone when a courier moves', () => {
  renderReadyMap({ markers: [COURIER] });

  screen.rerender(createMap({ markers: [{ ...COURIER, lat: 1.01 }] }));

  expect(mockCamera.fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('reports the center after a drag', () => {
  const onCenterChange = jest.fn();
  renderReadyMap({ center: { lat: 1, lng: 2 }, onCenterChange });

  dragMapTo(3, 4);

  expect(onCenterChange).toHaveBeenCalledWith({ lat: 3, lng: 4 });
});

test('does not report a move that the center prop caused', () => {
  const onCenterChange = jest.fn();
  renderReadyMap({ center: { lat: 1, lng: 2 }, onCenterChange });

  fireEvent(screen.getByLabelText('Map'), 'regionChangeComplete', { latitude: 1, longitude: 2 });

  expect(onCenterChange).not.toHaveBeenCalled();
});

test('keeps the zoom when the reported center is passed back', () => {
  renderReadyMap({ center: { lat: 1, lng: 2 } });
  dragMapTo(3, 4);

  screen.rerender(createMap({ center: { lat: 3, lng: 4 } }));

  expect(mockCamera.animateToRegion).toHaveBeenCalledTimes(1);
});
