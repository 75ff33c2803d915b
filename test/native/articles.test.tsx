import AsyncStorage from '@react-native-async-storage/async-storage';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as ImagePicker from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import sharp from 'sharp';

import { PhotoLimits } from '@/constants/limits';
import { createFamily } from '@/dev/backend/people';
import { dayIn, daysAfter, toDay } from '@/lib/calendar';
import { connectionStore } from '@/lib/connection';
import { backend, openApp } from '@/test/native/support/open-app';

jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@/test/native/support/image-manipulator'),
);
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (words) =>
  fireEvent.changeText(await screen.findByLabelText('What happened?'), words);
const setOnline = (online) => act(() => connectionStore.setState({ online }));
const hostView = (name) => screen.container.queryAll(({ type }) => name.test(type))[0];
const storedText = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join();

/** What the picker hands back for a 60 × 40 picture. Its sizes are swapped, as a phone's can be. */
const picked = async (background) => {
  const png = sharp({ create: { width: 60, height: 40, channels: 4, background } }).png();
  const file = new File(Paths.cache, 'picked.png');
  await file.write(new Uint8Array(await png.toBuffer()));
  return { canceled: false, assets: [{ uri: file.uri, width: 40, height: 60 }] };
};

const sentPost = async ({ client }) => {
  await screen.findByText("Sent. It's in this week's issue.");
  return (await client.from('posts').select().single()).data;
};

const storedPhoto = async ({ client }, key) => {
  const { data } = await client.storage.from('photos').download(key);
  return sharp(Buffer.from(await data.arrayBuffer()));
};

test('denied access is explained, and the text can still be sent', async () => {
  const { editor } = await createFamily(backend);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce({
    code: 'ERR_USER_REJECTED_PERMISSIONS',
  });
  await openApp(editor, '/write');

  await type('No picture today.');
  await press('Take photo');
  expect(await screen.findByText(/isn't allowed to use the camera/)).toBeOnTheScreen();
  await press('Choose photo');
  expect(await screen.findByText(/isn't allowed to see your photos/)).toBeOnTheScreen();
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await press('Save');
  expect(await sentPost(editor)).toMatchObject({ body: 'No picture today.', photo_key: null });
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('a photo taken offline outlasts a purged cache, and arrives on white', async () => {
  const { editor } = await createFamily(backend);
  let storedWhenCameraOpened;
  ImagePicker.launchCameraAsync.mockImplementationOnce(async () => {
    storedWhenCameraOpened = await storedText();
    return picked('transparent');
  });
  await openApp(editor, '/write');

  await type('Say cheese.');
  await setOnline(false);
  await press('Take photo');
  await screen.findByRole('button', { name: 'Change photo' });
  expect(storedWhenCameraOpened).toContain('Say cheese.');
  await press('Save');
  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();

  const unsent = new Directory(Paths.document, 'unsent-photos');
  expect(unsent.list()).toHaveLength(2);
  expect(await storedText()).not.toContain('file:');
  expect(Paths.cache.list().filter(({ name }) => name.startsWith('manipulated'))).toEqual([]);
  Paths.cache.list().forEach((entry) => entry.delete());
  await setOnline(true);

  const post = await sentPost(editor);
  expect(post).toMatchObject({ photo_w: 60, photo_h: 40 });
  const photo = await storedPhoto(editor, post.photo_key);
  expect((await photo.metadata()).format).toBe('jpeg');
  expect(Math.min(...(await photo.raw().toBuffer()))).toBeGreaterThan(250);
  await waitFor(() => expect(unsent.list()).toEqual([]));
});

test('a photo that was being taken when the system closed the app is recovered', async () => {
  const { editor } = await createFamily(backend);
  ImagePicker.getPendingResultAsync.mockResolvedValueOnce(await picked('red'));
  await openApp(editor, '/write');

  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

test('a photo that is still too large after shrinking is refused', async () => {
  const { editor } = await createFamily(backend);
  const limit = jest.replaceProperty(PhotoLimits, 'maxBytes', 100);
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce(await picked('red'));
  await openApp(editor, '/write');

  await press('Choose photo');
  expect(await screen.findByText(/over 5 MB even after shrinking/)).toBeOnTheScreen();
  limit.restore();
});

test('a save that the phone cannot store says so, and keeps the form', async () => {
  const { editor } = await createFamily(backend);
  await openApp(editor, '/write');
  await type('Worth keeping.');
  await waitFor(async () => expect(await storedText()).toContain('Worth keeping.'));

  const full = () => Promise.reject(new Error('database or disk is full'));
  await AsyncStorage.setItem.withImplementation(full, async () => {
    await press('Save');
    expect(await screen.findByText(/couldn't store that/)).toBeOnTheScreen();
  });

  await press('Save');
  expect(await sentPost(editor)).toMatchObject({ body: 'Worth keeping.' });
});

const choose = async (label, position, value) => {
  if (Platform.OS === 'android')
    return fireEvent(screen.getByLabelText(label), 'select', { nativeEvent: { position } });
  await press(label);
  const nativeEvent = { newIndex: position, newValue: value };
  await fireEvent(hostView(/RNCPicker/), 'change', { nativeEvent });
  await press('Done');
};

test("an event takes its details from the phone's own pickers", async () => {
  const { editor, members } = await createFamily(backend, { names: ['Yuki', 'Ken'] });
  const today = dayIn('UTC');
  const yesterday = daysAfter(today, -1);
  await openApp(editor, '/write');

  await type('Sota came third.');
  await fireEvent.press(screen.getByRole('tab', { name: 'Event' }));
  await choose('Category', 1, 'sportsday');
  await choose('Recorder', 1, members[0].id);

  await press('Event date');
  const calendar =
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open.mock.lastCall[0]
      : hostView(/DateTimePicker/).props;
  expect(toDay(calendar.maximumDate)).toBe(today);
  await act(() => calendar.onValueChange({}, new Date(`${yesterday}T00:00`)));
  if (Platform.OS === 'ios') await press('Done');

  await press('Save');
  expect(await sentPost(editor)).toMatchObject({
    event_category: 'sportsday',
    event_date: yesterday,
    recorder_name: 'Ken',
  });
});
