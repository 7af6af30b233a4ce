import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PlaceMap } from './PlaceMap';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'MapCircle',
  PROVIDER_GOOGLE: 'google',
}));

function renderMap(hasMapsKey) {
  Constants.expoConfig.extra.hasMapsKey = hasMapsKey;
  const onPinChange = jest.fn();
  render(<PlaceMap pin={{ lat: 52.52, lng: 13.405 }} radiusM={200} onPinChange={onPinChange} />);
  return onPinChange;
}

test("the other platform's key does not mount the map", () => {
  renderMap({ ios: true, android: true, [Platform.OS]: false });
  expect(screen.queryByLabelText('Map')).toBeNull();
  expect(screen.getByLabelText('A circle of 200 metres around the place')).toBeTruthy();
});

test("with a key, Google's map draws the radius, and a tap or a drag moves the pin", () => {
  const onPinChange = renderMap({ [Platform.OS]: true });
  const map = screen.getByLabelText('Map');
  expect(map.props.provider).toBe('google');
  expect(screen.UNSAFE_getByType('MapCircle').props).toMatchObject({
    radius: 200,
    center: { latitude: 52.52, longitude: 13.405 },
  });

  fireEvent(map, 'press', { nativeEvent: { coordinate: { latitude: 1, longitude: 2 } } });
  fireEvent(screen.UNSAFE_getByType('Marker'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 3, longitude: 4 } },
  });
  expect(onPinChange.mock.calls).toEqual([[{ lat: 1, lng: 2 }], [{ lat: 3, lng: 4 }]]);
});
