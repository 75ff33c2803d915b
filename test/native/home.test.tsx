import { screen } from '@testing-library/react-native';

import { createFamily } from '@/dev/backend/people';
import { backend, openApp } from '@/test/native/support/open-app';

test('Home shows the paper and its empty week', async () => {
  const { editor } = await createFamily(backend, { paperName: 'Tanaka Times' });
  await openApp(editor);

  expect(await screen.findByText('No articles yet this week')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Tanaka Times' })).toBeOnTheScreen();
});
