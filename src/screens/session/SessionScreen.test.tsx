import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp';

async function press(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openNewSession() {
  const app = await renderApp();
  await press('Add');
  await press('New session from links');
  await userEvent.paste(
    await screen.findByLabelText('Links'),
    'https://a.example/1 | First\n[Second](https://b.example/2)',
  );
  await press('Save 2 tabs');
  await userEvent.press(await screen.findByText('a.example and 1 more site'));
  return app;
}

test('Restore continues with the next tab after it is closed', async () => {
  const { services } = await openNewSession();
  await press('Restore 2 tabs');
  await press('Open tab 1 of 2');
  await press('Dismiss');

  await press('Restore 2 tabs');
  await press('Open tab 2 of 2');

  await screen.findByText('Session restored');
  expect(jest.mocked(services.device.openUrl).mock.calls).toEqual([
    ['https://a.example/1'],
    ['https://b.example/2'],
  ]);
});

test('Undo brings back a removed tab', async () => {
  await openNewSession();
  await press('Options for First');
  await press('Remove tab');
  await screen.findByRole('button', { name: 'Restore 1 tab' });

  await press('Undo');

  expect(await screen.findByRole('button', { name: 'Restore 2 tabs' })).toBeOnTheScreen();
});
