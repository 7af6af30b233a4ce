import { EMPTY_LEDGER, changeRoutine, standingOf } from '@fitness/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import * as Location from 'expo-location';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import { keptPhotoUri } from '@/lib/outbox/photo-files';
import { enqueue, submit } from '@/lib/outbox/queue';
import { cacheKeys, queryClient } from '@/lib/query/client';
import { useLogin } from '@/stores/login';
import { useCameraHeadStart } from '@/lib/hooks/check-ins/useCameraAccess';
import { CheckInFlow } from './CheckInFlow';

jest.mock('@/lib/outbox/queue', () => ({ enqueue: jest.fn(async () => undefined), submit: jest.fn() }));
jest.mock('expo-router', () => ({
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => '00000000-0000-4000-8000-000000000001' }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  reverseGeocodeAsync: async () => [],
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = async () => ({ uri: 'file:///camera.jpg', width: 3024, height: 4032 });
    render = () => null;
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize() {},
      release() {},
      renderAsync: async () => ({ release() {}, saveAsync: async () => mockSaveToCache() }),
    }),
  },
}));

const cachedPhoto = () => new File(Paths.cache, 'resized.jpg');
function mockSaveToCache() {
  cachedPhoto().write('jpeg');
  return { uri: cachedPhoto().uri, base64: 'anBlZw==' };
}

const GYM = { id: 'gym', name: 'Iron Works', lat: 52.52, lng: 13.405, radiusM: 150 };
const mocked = (method: unknown) => method as jest.Mock;
const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const camera = () => screen.UNSAFE_getByType(jest.requireMock('expo-camera').CameraView);
const foregroundListeners = new Set<(state: 'active') => void>();
const returnToApp = () => act(async () => foregroundListeners.forEach((listener) => listener('active')));

function allowLocation(permission: object) {
  mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
  mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
}

function allowCamera(granted: boolean) {
  mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });
  mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted });
}

async function openFlow() {
  const moment = { today: '2027-01-04', openFrom: '2027-01-04', nowMs: Date.now() };
  const plan = { trainingDays: [1, 3, 5], sessionsPerWeek: 3, reminderTime: '18:00', paused: false };
  const facts = { ...EMPTY_LEDGER.facts, routine: changeRoutine(EMPTY_LEDGER.facts, plan, moment) };
  const ledger = { ...EMPTY_LEDGER, facts };
  const offsets = [{ fromMs: 0, minutes: 0 }];
  const training = { ...standingOf(ledger, moment), ledger, moment, timezone: 'UTC', offsets };
  queryClient.setQueryData(cacheKeys.one('listPartners', {}), { partners: [] });
  render(
    <QueryClientProvider client={queryClient}>
      <CheckInFlow places={[GYM]} training={training} focused />
    </QueryClientProvider>,
  );
  await act(async () => undefined);
}

async function takePhoto(extras: object = {}) {
  await openFlow();
  await act(async () => {
    camera().props.onCameraReady();
    const coords = { latitude: GYM.lat, longitude: GYM.lng, accuracy: 9 };
    mocked(Location.watchPositionAsync).mock.lastCall[1]({ coords, timestamp: Date.now(), ...extras });
  });
  await press('Take photo');
}

async function checkIn(extras: object = {}) {
  await takePhoto(extras);
  await press('Submit');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-04T10:00:00Z') });
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    foregroundListeners.add(listener);
    return { remove: () => foregroundListeners.delete(listener) };
  });
  useLogin.setState({ login: { token: 'token', userId: 'sam' } });
  mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
  allowLocation({ granted: true });
  allowCamera(true);
  const leftOver = new File(await keptPhotoUri(randomUUID()));
  if (leftOver.exists) leftOver.delete();
});

test('acceptance 4: denied location links to the settings, and is read again on returning', async () => {
  allowLocation({ granted: false });
  await openFlow();
  expect(screen.getByText('Location access is needed')).toBeTruthy();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  expect(enqueue).not.toHaveBeenCalled();

  allowLocation({ granted: true });
  await returnToApp();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeTruthy();
  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('an approximate location is not taken for granted', async () => {
  allowLocation({ granted: true, [Platform.OS]: { accuracy: Platform.OS === 'ios' ? 'reduced' : 'coarse' } });
  await openFlow();
  expect(screen.getByText('Precise location is needed')).toBeTruthy();
  expect(Location.watchPositionAsync).not.toHaveBeenCalled();
});

test('location services that are off lead to their own settings', async () => {
  mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);
  await openFlow();
  expect(screen.getByText('Location is switched off')).toBeTruthy();
  await press('Open Settings');
  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('a denied camera, and one that fails to start, each say so', async () => {
  allowCamera(false);
  await openFlow();
  expect(screen.getByText('Camera access is needed')).toBeTruthy();
  allowCamera(true);
  await returnToApp();
  await act(async () => camera().props.onMountError({ message: 'In use' }));
  expect(screen.getByText('The camera did not start')).toBeTruthy();
});

test('a check-in moves its photo out of the cache, is queued and is felt', async () => {
  await checkIn();
  const kept = new File(await keptPhotoUri(randomUUID()));
  expect(kept.uri.startsWith(Paths.document.uri)).toBe(true);
  expect([kept.exists, cachedPhoto().exists]).toEqual([true, false]);
  expect(mocked(enqueue).mock.calls).toMatchObject([
    [
      'createCheckIn',
      { body: { placeId: 'gym', mocked: false, fromBrowser: false, capturedAt: '2027-01-04T10:00:00.000Z' } },
    ],
  ]);
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('a simulated location is sent as such, and does not count', async () => {
  await checkIn({ mocked: true });
  expect(mocked(enqueue).mock.lastCall[1]).toMatchObject({
    body: { mocked: true },
    expected: { verdict: 'mocked' },
  });
  expect(screen.getByText('Saved, not counted')).toBeTruthy();
});

test('naming the place sends the fix in hand once, keeps the name if it fails, and Back keeps the photo', async () => {
  const listenForBack = jest.spyOn(BackHandler, 'addEventListener');
  mocked(submit).mockRejectedValue(new Error('The disk is full'));
  await takePhoto({ coords: { latitude: 48, longitude: 11, accuracy: 9 } });
  await press('Save this place');
  const field = screen.getByLabelText('Place name');
  fireEvent.changeText(field, 'Hotel gym');
  fireEvent(field, 'submitEditing');
  fireEvent(field, 'submitEditing');
  await screen.findByRole('alert');
  expect(mocked(submit).mock.calls).toMatchObject([
    ['createPlace', { body: { name: 'Hotel gym', lat: 48, lng: 11 } }],
  ]);
  expect(field.props.value).toBe('Hotel gym');

  await act(async () => listenForBack.mock.lastCall[1]());
  expect(screen.getByRole('button', { name: 'Submit' })).toBeEnabled();
});

test('with the permission read ahead, the camera and GPS start at once, and stop if it has gone', async () => {
  renderHook(useCameraHeadStart);
  await act(async () => undefined);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();

  let answer;
  mocked(Camera.requestCameraPermissionsAsync).mockReturnValue(new Promise((resolve) => (answer = resolve)));
  await openFlow();
  expect(camera()).toBeTruthy();
  expect(Location.watchPositionAsync).toHaveBeenCalledTimes(1);

  await act(async () => answer({ granted: false }));
  expect(screen.getByText('Camera access is needed')).toBeTruthy();
});
