import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { createFamily, grantProduct, postArticle } from '@/dev/backend/people';
import { backend, openApp } from '@/test/native/support/open-app';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const DENSITIES = Platform.select({ ios: [2, 3], android: [2.625] });

let density;
/** For each capture, how many pixels across its view was really drawn. */
let drawnWidths;

// view-shot's native side. RNViewShot.mm renders the size asked for, in points, at the screen's
// scale, and answers with a path. ViewShot.java scales the view's own bitmap to the size asked
// for, in whole pixels, and answers with a URI.
const viewShot = async (_, { width, height }) => {
  const { style } = screen.getByTestId('export', { includeHiddenElements: true }).props;
  drawnWidths.push(Math.round(StyleSheet.flatten(style).width * density));
  const toPixels = (size) => (Platform.OS === 'ios' ? Math.ceil(size * density) : Math.trunc(size));

  const header = new DataView(new ArrayBuffer(24));
  header.setUint32(16, toPixels(width));
  header.setUint32(20, toPixels(height));
  const file = new File(Paths.cache, `capture-${drawnWidths.length}.png`);
  await file.write(new Uint8Array(header.buffer));
  return Platform.OS === 'ios' ? file.uri.replace('file://', '') : file.uri;
};

beforeEach(() => {
  density = DENSITIES[0];
  drawnWidths = [];
  jest.spyOn(PixelRatio, 'get').mockImplementation(() => density);
  captureRef.mockImplementation(viewShot);
  shareAsync.mockClear();
});

const openIssue = async (articleCount, product) => {
  const { id, editor } = await createFamily(backend);
  if (product) await grantProduct(editor, product);
  const posts = await Promise.all(
    Array.from({ length: articleCount }, () => postArticle(editor, id)),
  );
  await openApp(editor, `/issues/${posts[0].week_start}`);
  return posts[0];
};

const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

/** Presses a button, and returns the name and size of the image that reaches the share sheet. */
const sharedBy = async (name) => {
  shareAsync.mockClear();
  await press(name);
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'image/png' });
  const header = new DataView(await act(() => new File(uri).arrayBuffer()));
  return { name: new File(uri).name, size: [header.getUint32(16), header.getUint32(20)] };
};

test(`a page is drawn and shared at exactly its width, at ${DENSITIES.join('× and ')}×`, async () => {
  await openIssue(8, 'family_plan');
  for (density of DENSITIES) {
    for (const [quality, size] of [
      [/^Standard/, [1080, 1528]],
      [/^High quality/, [2160, 3056]],
    ]) {
      await press('Share as image');
      await press(quality, 'radio');
      expect(await sharedBy(/^Share this page/)).toMatchObject({ size });
      expect(drawnWidths.at(-1)).toBe(size[0]);
    }
  }
});

test('an image of the wrong width is not shared, and Retry goes on page by page', async () => {
  const { week_start: week } = await openIssue(8);
  captureRef.mockImplementationOnce((view) => viewShot(view, { width: 100, height: 141 }));
  await press('Share as image');
  await press(/^Share both pages/);
  expect(await screen.findByText("The page couldn't be shared")).toBeOnTheScreen();
  expect(shareAsync).not.toHaveBeenCalled();

  await press('Retry');
  for (const page of [1, 2]) {
    expect(await sharedBy(`Share page ${page}`)).toEqual({
      name: `Tanaka-Times-${week}-page-${page}.png`,
      size: [1080, 1528],
    });
  }
  await press('Done');
  expect(screen.queryByText('Ready to send')).toBeNull();
});

test('with no store, the pack shows its samples and is not on sale; an article opens on a tap', async () => {
  const { body } = await openIssue(1);
  await press('Photo album, locked', 'radio');
  expect(await screen.findByText('Purchases are not available yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sample page: Photo album')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy' })).toBeNull();
  await press('Close');

  const stage = screen.getByTestId('stage');
  await fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 390, height: 500 } } });
  await userEvent.press(await within(stage).findByRole('button', { name: new RegExp(body) }));
  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});
