import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { getAllScheduledNotificationsAsync, requestPermissionsAsync } from 'expo-notifications';
import { PixelRatio, Platform, StyleSheet } from 'react-native';

import { PageView } from '@/components/page/page-view';
import { addBackIssues } from '@/dev/backend/back-issues';
import { createFamily } from '@/dev/backend/people';
import { generateWeek } from '@/dev/press/weeks';
import { linesOf } from '@/press/page';
import { setIssue } from '@/press/set-issue';
import { backend, openApp } from '@/test/native/support/open-app';
import { DESIGN_IDS } from '@/types/issues';

test('Home shows the empty week, and leads to the issue that is ready to send', async () => {
  const family = await createFamily(backend, { paperName: 'Tanaka Times' });
  await addBackIssues(backend, family, 2);
  await openApp(family.editor);

  expect(await screen.findByText('No articles yet this week')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tanaka Times' })).toBeOnTheScreen();
  await userEvent.press(await screen.findByText('No. 2 is ready to send'));
  expect(await screen.findByRole('button', { name: 'Share as image' })).toBeOnTheScreen();
});

test('a reminder that the phone refuses stays off, and says why', async () => {
  const { editor } = await createFamily(backend);
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openApp(editor, '/settings');

  await fireEvent(await screen.findByLabelText('Monday morning'), 'valueChange', true);
  expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  expect(await getAllScheduledNotificationsAsync()).toEqual([]);
});

test.each(DESIGN_IDS)('an exported %s page draws each line at its exact size', async (design) => {
  const density = Platform.select({ ios: 3, android: 2.625 });
  jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
  // Android turns a size into pixels in single precision, and rounds up.
  const toPixels = Platform.select({
    ios: (size) => Math.round(size * density * 100) / 100,
    android: (size) => Math.ceil(Math.fround(Math.fround(size) * density)),
  });
  const page = setIssue(generateWeek(design, { count: 5 }), { design, largePrint: false }).page(0);
  await render(<PageView page={page} width={1080 / density} photoSize="full" />);
  await screen.findByText(/^Page 1 of/, { includeHiddenElements: true });

  const lines = screen.root.queryAll(({ props }) => props.allowFontScaling === false);
  expect(lines.map(({ props }) => toPixels(StyleSheet.flatten(props.style).fontSize))).toEqual(
    linesOf(page).map(({ size }) => size),
  );
});
