import { render, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../tests/support/renderApp';
import { App } from '../App';

test('a user whose library does not open can sign out', async () => {
  const { services } = await renderApp();
  screen.unmount();
  const databaseFiles = {
    ...services.databaseFiles,
    open: () => Promise.reject(new Error('disk I/O error')),
  };
  render(<App services={{ ...services, databaseFiles }} />);

  await pressButton('Sign out');

  expect(await screen.findByRole('button', { name: 'Email me a sign-in link' })).toBeOnTheScreen();
});
