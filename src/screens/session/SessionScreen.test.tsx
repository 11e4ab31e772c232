import { screen, userEvent } from '@testing-library/react-native';

import { MAX_URL_LENGTH } from '../../../common/limits';
import { pressButton, renderApp } from '../../../tests/support/renderApp';

async function openNewSession() {
  const app = await renderApp();
  await pressButton('Add');
  await pressButton('New session from links');
  await userEvent.paste(
    await screen.findByLabelText('Links'),
    'https://a.example/1 | First\n[Second](https://b.example/2)',
  );
  await pressButton('Save 2 tabs');
  await userEvent.press(await screen.findByText('a.example and 1 more site'));
  return app;
}

test('Restore continues with the next tab after it is closed', async () => {
  const { services } = await openNewSession();
  await pressButton('Restore 2 tabs');
  await pressButton('Open tab 1 of 2');
  await pressButton('Dismiss');

  await pressButton('Restore 2 tabs');
  await pressButton('Open tab 2 of 2');

  await screen.findByText('Session restored');
  expect(jest.mocked(services.device.openUrl).mock.calls).toEqual([
    ['https://a.example/1'],
    ['https://b.example/2'],
  ]);
});

test('Undo puts a removed tab back at its index', async () => {
  await openNewSession();
  await pressButton('Options for First');
  await pressButton('Remove tab');
  await screen.findByRole('button', { name: 'Restore 1 tab' });

  await pressButton('Undo');

  await pressButton('Restore 2 tabs');
  expect(await screen.findByText('First')).toBeOnTheScreen();
});

test('a link above the length limit is refused', async () => {
  await renderApp();
  await pressButton('Add');
  await pressButton('New session from links');
  const text = `https://a.example/1 https://b.example/${'x'.repeat(MAX_URL_LENGTH)}`;
  await userEvent.paste(await screen.findByLabelText('Links'), text);

  await pressButton('Save 1 tab');

  expect(await screen.findByRole('alert')).toHaveTextContent(/characters in a link/);
});
