import { screen, userEvent } from '@testing-library/react-native';

import { createScriptedVoiceServices } from '../../../dev/voice/scriptedVoiceServices';
import { pressButton, renderApp } from '../../../tests/support/renderApp';

async function startDictation(permissions = {}) {
  const voice = Object.assign(createScriptedVoiceServices(), permissions);
  const capture = { stop: jest.fn(), ended: new Promise(() => undefined) };
  voice.recognizer.start = () => capture;
  await renderApp({ account: { aiConsent: true }, services: { voice } });
  await userEvent.press(screen.getByRole('tab', { name: 'Ask' }));
  await pressButton('Dictate');
  return capture;
}

test('leaving the Ask tab stops dictation', async () => {
  const capture = await startDictation();
  expect(capture.stop).not.toHaveBeenCalled();

  await userEvent.press(screen.getByRole('tab', { name: 'Library' }));

  expect(capture.stop).toHaveBeenCalled();
});

test.each([
  [{ isMicrophoneGranted: false }, /Allow the microphone/],
  [{ recognitionProblem: 'speechDenied' }, /Allow speech recognition/],
  [{ recognitionProblem: 'speechUnsupported' }, /can’t dictate your language/],
  [{ recognitionProblem: 'languageMissing' }, /Download your language/],
])('with %o the composer says why it cannot dictate', async (permissions, expected) => {
  await startDictation(permissions);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
