import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildNote } from '../../tests/support/records';
import { pressButton, renderApp } from '../../tests/support/renderApp';

async function openRenameSheet(typedTitle: string) {
  await renderApp({ items: [buildNote({ title: 'Pilot' })] });
  await pressButton(/^Pilot/);
  await pressButton('More');
  await pressButton('Rename');
  await userEvent.paste(screen.getByLabelText('Title'), typedTitle);
}

test('an open sheet hides the screen from a screen reader', async () => {
  await renderApp();

  await pressButton('Add');

  expect(screen.queryByRole('tab', { name: 'Library' })).not.toBeOnTheScreen();
});

test('closing a sheet gives the screen back to a screen reader', async () => {
  await renderApp();
  await pressButton('Add');

  await pressButton('Dismiss');

  expect(screen.getByRole('tab', { name: 'Library' })).toBeOnTheScreen();
});

test('a second sheet hides the first from a screen reader', async () => {
  await openRenameSheet('Second pilot');

  await pressButton('Dismiss');

  expect(screen.getAllByRole('heading')).toEqual([screen.getByText('Discard this?')]);
});

test('the error of a field is announced', async () => {
  await openRenameSheet('x'.repeat(10_000));

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Use at most/),
  );
});
