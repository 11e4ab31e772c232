import { screen, userEvent } from '@testing-library/react-native';

import { buildChat, buildNote } from '../../../tests/support/records';
import { renderApp } from '../../../tests/support/renderApp';

test('opens offline with the stored items and says so', async () => {
  await renderApp({ items: [buildNote({ title: 'Vendor shortlist' })] });

  expect(await screen.findByText('Vendor shortlist')).toBeOnTheScreen();
  expect(await screen.findByText('Offline – changes will sync')).toBeOnTheScreen();
});

test('a type chip lists only items of that type', async () => {
  await renderApp({ items: [buildNote({ title: 'A note' }), buildChat({ title: 'A chat' })] });

  await userEvent.press(await screen.findByRole('radio', { name: 'Chats' }));

  expect(await screen.findByText('A chat')).toBeOnTheScreen();
  expect(screen.queryByText('A note')).not.toBeOnTheScreen();
});
