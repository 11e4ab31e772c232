import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildVoiceNote } from '../../../tests/support/records';
import { pressButton, renderApp } from '../../../tests/support/renderApp';

async function openVoiceNote({ account = {}, ...fields } = {}) {
  const note = buildVoiceNote({
    title: 'Budget call',
    transcript: 'budget approved',
    uploadState: 'uploaded',
    ...fields,
  });
  await renderApp({ account, items: [note] });
  await pressButton(/^Budget call/);
  await screen.findByRole('button', { name: 'Edit transcript' });
}

test('Summarise is hidden without consent', async () => {
  await openVoiceNote({ account: { aiConsent: false } });

  expect(screen.queryByRole('button', { name: 'Summarise' })).not.toBeOnTheScreen();
});

test('offline, Summarise is disabled and says that it needs a connection', async () => {
  await openVoiceNote({ account: { aiConsent: true } });

  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Summarise' })).toBeDisabled();
});

test('an edited transcript is shown after saving', async () => {
  await openVoiceNote();

  await pressButton('Edit transcript');
  await userEvent.paste(screen.getByLabelText('Transcript'), 'budget rejected');
  await pressButton('Save');

  expect(await screen.findByText('budget rejected')).toBeOnTheScreen();
});

test('audio that another device has not uploaded is explained', async () => {
  await openVoiceNote({ uploadState: 'pending' });

  expect(await screen.findByText(/has not been uploaded yet/)).toBeOnTheScreen();
});

test('a screen reader moves the position by 10 s', async () => {
  await openVoiceNote();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:10 of 0:30' });
});

test('the speed button selects the next speed', async () => {
  await openVoiceNote();

  await pressButton('Speed: 1×');

  expect(screen.getByRole('button', { name: 'Speed: 1.25×' })).toBeOnTheScreen();
});
