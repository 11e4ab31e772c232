import { screen, userEvent } from '@testing-library/react-native';

import { createScriptedVoiceServices } from '../../../dev/voice/scriptedVoiceServices';
import { buildAccount, buildVoiceNote } from '../../../tests/support/records';
import { renderApp } from '../../../tests/support/renderApp';
import { getRecordingPaths } from '../../services/recording/audioPaths';

async function openSignOutSheet(noteFields) {
  const account = buildAccount();
  const note = buildVoiceNote(noteFields);
  const voice = createScriptedVoiceServices();
  await voice.files.create(getRecordingPaths(account.id, note.id).recording);
  await renderApp({ account, items: [note], services: { voice } });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
}

test('a recording in Trash that was never uploaded counts as unsynced', async () => {
  await openSignOutSheet({ uploadState: 'pending', deletedAt: new Date().toISOString() });

  expect(await screen.findByText(/the only copy of 1 recording/)).toBeOnTheScreen();
});

test('an uploaded recording counts as synced', async () => {
  await openSignOutSheet({ uploadState: 'uploaded' });

  expect(await screen.findByText(/Everything is synced/)).toBeOnTheScreen();
});
