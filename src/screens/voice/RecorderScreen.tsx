import { StackActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ContextChip } from '../../components/ContextChip';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { EmptyState } from '../../components/EmptyState';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useRecordingSession, useRecordingState } from '../../hooks/voice/useRecorder';
import { useRootNavigation } from '../../navigation/detailNavigation';
import type { RootParamList } from '../../navigation/routes';
import { showError, showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { LiveTranscript } from './LiveTranscript';
import { RecorderControls } from './RecorderControls';
import { RecorderMeter } from './RecorderMeter';
import { RecorderNotices } from './RecorderNotices';

const IDLE_TEXT = 'Your words appear here as you speak. They are transcribed on this device.';

export function RecorderScreen(props: RootParamList['Recorder']): ReactElement {
  const navigation = useRootNavigation();
  const { openSettings } = useDeviceActions();
  const session = useRecordingSession(props.contextId);
  const status = useRecordingState(session, 'status');
  const noteId = useRecordingState(session, 'noteId');
  const contextId = useRecordingState(session, 'contextId');
  const notice = useRecordingState(session, 'notice');
  const isTranscribed = useRecordingState(session, 'transcriptProblem') === null;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  const openSavedNote = useEffectEvent(() => {
    if (notice === 'limitReached') showSnackbar('Saved at the 2-hour limit.');
    const route = { name: 'Item', params: { itemId: noteId } };
    navigation.dispatch(StackActions.replace('Detail', { route }));
  });
  useEffect(() => {
    if (status === 'saved') openSavedNote();
    if (status === 'discarded') navigation.goBack();
  }, [navigation, status]);

  function closeRecorder(): void {
    // After a failed save the segments stay, and the next launch finishes them.
    if (noteId === null || status === 'saveFailed') navigation.goBack();
    else if (status !== 'saving') setIsConfirmingDiscard(true);
  }
  useBackHandler(closeRecorder, !isConfirmingDiscard);

  if (noteId === null && notice === 'microphoneDenied') {
    return (
      <DetailScreen isModal>
        <DetailScrollView>
          <EmptyState
            icon="mic-off-outline"
            title="Carrel can’t hear you"
            message="To record voice notes, allow Carrel to use the microphone in Settings."
          >
            <Button label="Open Settings" onPress={openSettings} />
            <Button label="Try again" variant="text" onPress={() => session.record()} />
          </EmptyState>
        </DetailScrollView>
      </DetailScreen>
    );
  }

  const listeningText = status === 'recording' && isTranscribed ? 'Listening…' : null;
  return (
    <DetailScreen
      isModal
      onClose={closeRecorder}
      actions={
        <View style={styles.context}>
          <ContextChip
            contextId={contextId}
            onChange={(id) => session.setContext(id).catch(showError)}
          />
        </View>
      }
    >
      <View style={styles.content}>
        <RecorderMeter session={session} />
        <LiveTranscript session={session} placeholder={noteId === null ? IDLE_TEXT : listeningText}>
          <RecorderNotices session={session} />
        </LiveTranscript>
        <RecorderControls session={session} onDiscard={() => setIsConfirmingDiscard(true)} />
      </View>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this recording?"
          message="Its audio and transcript are deleted for good. To save them, press Stop instead."
          confirmLabel="Discard recording"
          cancelLabel="Keep it"
          onConfirm={() => session.discard()}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  context: { flexShrink: 1, paddingRight: spacing.md },
  content: { flex: 1, paddingHorizontal: spacing.xl },
});
