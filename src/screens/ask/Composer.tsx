import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { BareInput } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useDictation } from '../../hooks/voice/useDictation';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import type { AskScope } from './useAskScope';

interface ComposerProps {
  text: string;
  placeholder: string;
  scope: AskScope;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onChangeScope: () => void;
  onSend: () => void;
  /** Adds a "See what is sent" button while there is something to send. */
  onPreview?: () => void;
}

export function Composer({
  text,
  placeholder,
  scope,
  canSend,
  onChangeText,
  onChangeScope,
  onSend,
  onPreview,
}: ComposerProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const typedTextRef = useRef('');
  const dictation = useDictation({
    onText: (dictatedText) => onChangeText(`${typedTextRef.current} ${dictatedText}`.trim()),
  });

  // The Ask tab stays mounted behind other screens, where it must not keep the microphone.
  useFocusEffect(useCallback(() => dictation.stop, [dictation.stop]));

  function startDictation(): void {
    typedTextRef.current = text.trim();
    dictation.start();
  }

  function changeText(typedText: string): void {
    // The next dictated word would overwrite this edit.
    dictation.cancel();
    onChangeText(typedText);
  }

  function sendQuestion(): void {
    dictation.cancel();
    onSend();
  }

  return (
    <>
      {dictation.problem && (
        <Banner
          icon="mic-off-outline"
          message={dictation.problem.message}
          isAnnounced
          action={
            dictation.problem.canOpenSettings
              ? { label: 'Open Settings', onPress: dictation.openSettings }
              : undefined
          }
        />
      )}
      <View style={[styles.frame, isFocused && styles.focusedFrame]}>
        <BareInput
          aria-label="Question"
          multiline
          placeholder={dictation.isListening ? 'Listening…' : placeholder}
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <View style={styles.controls}>
          <View style={styles.scope}>
            <Chip
              label={scope.label}
              accessibilityLabel={`Answer from: ${scope.label}`}
              icon={scope.fields.itemIds ? 'document-outline' : undefined}
              dotColour={scope.dotColour}
              trailingIcon="chevron-down"
              onPress={onChangeScope}
            />
          </View>
          {onPreview && canSend && (
            <IconButton icon="eye-outline" label="See what is sent" onPress={onPreview} />
          )}
          {dictation.isListening ? (
            <IconButton
              icon="stop-circle"
              label="Stop dictating"
              size={28}
              color="accentText"
              onPress={dictation.stop}
            />
          ) : (
            <IconButton icon="mic-outline" label="Dictate" onPress={startDictation} />
          )}
          <Touchable
            aria-label="Send"
            disabled={!canSend}
            onPress={sendQuestion}
            style={styles.sendTarget}
          >
            <View style={[styles.sendCircle, canSend && styles.enabledSendCircle]}>
              <Icon name="arrow-up" color={canSend ? 'onAccent' : 'textPrimary'} />
            </View>
          </Touchable>
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderRadius: radii.composer,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  focusedFrame: { borderColor: colors.textPrimary },
  input: {
    minHeight: sizes.touchTarget,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  controls: { flexDirection: 'row', alignItems: 'center', paddingLeft: 10, paddingRight: 6 },
  scope: { flex: 1, flexDirection: 'row' },
  sendTarget: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  sendCircle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  enabledSendCircle: { backgroundColor: colors.accent },
}));
