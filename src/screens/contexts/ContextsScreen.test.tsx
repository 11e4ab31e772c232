import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../../../tests/support/renderApp';

async function openContexts() {
  await renderApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await userEvent.press(await screen.findByText('Contexts'));
}

async function createContext(name: string) {
  await userEvent.press(await screen.findByRole('button', { name: 'New context' }));
  await userEvent.paste(await screen.findByLabelText('Name'), name);
  await userEvent.press(screen.getByRole('button', { name: 'Create context' }));
}

test('a name that differs only in case is refused', async () => {
  await openContexts();
  await createContext('Thesis');
  await screen.findByText('0 items');

  await createContext(' THESIS ');

  expect(await screen.findByRole('alert')).toHaveTextContent(/already have a context/);
});

test('a name of 41 characters is refused and kept in the field', async () => {
  await openContexts();

  await createContext('x'.repeat(41));

  expect(await screen.findByRole('alert')).toHaveTextContent('Use at most 40 characters.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('x'.repeat(41));
});
