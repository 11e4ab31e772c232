import { screen } from '@testing-library/react-native';

import { createScriptedVoiceServices } from '../../../dev/voice/scriptedVoiceServices';
import { pressButton, renderApp } from '../../../tests/support/renderApp';

/** Reports no level and no words, so the screen changes only when the test acts. */
function startSilentCapture() {
  let stop;
  const ended = new Promise((resolve) => (stop = () => resolve('ended')));
  return { stop, ended };
}

async function startRecording(permissions = {}) {
  const voice = Object.assign(createScriptedVoiceServices(), permissions);
  voice.recorder.start = startSilentCapture;
  voice.recognizer.start = startSilentCapture;
  const { services } = await renderApp({ services: { voice } });
  await pressButton('Add');
  await pressButton('Record voice');
  await pressButton('Record');
  return services;
}

test('a denied microphone is explained, with a link to Settings', async () => {
  const { device } = await startRecording({ isMicrophoneGranted: false });

  await pressButton('Open Settings');

  expect(device.openSettings).toHaveBeenCalled();
});

test.each([
  ['speechDenied', /speech recognition is off/],
  ['speechUnsupported', /can’t transcribe your language/],
  ['languageMissing', /until your language is downloaded/],
])('with %s the screen records audio only and says why', async (recognitionProblem, expected) => {
  await startRecording({ recognitionProblem });

  expect(await screen.findByText('Recording · audio only')).toBeOnTheScreen();
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Close asks before it discards, and declining keeps recording', async () => {
  await startRecording();
  await screen.findByText(/^Recording · /);

  await pressButton('Close');
  await pressButton('Keep it');

  expect(screen.getByText(/^Recording · /)).toBeOnTheScreen();
});

test('a confirmed Discard leaves the library empty', async () => {
  await startRecording();

  await pressButton('Discard');
  await pressButton('Discard recording');

  expect(await screen.findByRole('button', { name: 'Add' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Voice note/)).not.toBeOnTheScreen();
});
