import type { ReactElement } from 'react';

import { useDevControls } from '../controls';
import { PanelChoice } from '../panel/PanelChoice';

export function VoiceControls(): ReactElement {
  const controls = useDevControls();
  return (
    <>
      <PanelChoice
        label="Microphone"
        values={['granted', 'denied', 'inCall']}
        selectedValue={controls.microphone}
        onSelect={(microphone) => useDevControls.setState({ microphone })}
      />
      <PanelChoice
        label="Speech recognition"
        values={['granted', 'speechDenied', 'speechUnsupported', 'languageMissing']}
        selectedValue={controls.speech}
        onSelect={(speech) => useDevControls.setState({ speech })}
      />
      <PanelChoice
        label="Storage for audio"
        values={['free', 'low', 'full']}
        selectedValue={controls.storage}
        onSelect={(storage) => useDevControls.setState({ storage })}
      />
    </>
  );
}
