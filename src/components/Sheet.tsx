import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useBackHandler } from '../hooks/useBackHandler';
import { useLayout } from '../hooks/useLayout';
import { createThemedStyles, durations, radii, spacing } from '../theme';
import { useSheetLayerProps } from './sheetStack';
import { Text } from './Text';

const ENTRANCE_DISTANCE = 240;
const DISMISS_DRAG_DISTANCE = 80;
/** In a shorter window, or with larger text, a fixed footer leaves no room for the content. */
const MIN_FIXED_FOOTER_WINDOW_HEIGHT = 500;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. In a short window it scrolls too. */
  footer?: ReactNode;
}

/** A bottom sheet, centred on a tablet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useLayout();
  const { height, fontScale } = useWindowDimensions();
  const isFooterFixed = height / fontScale >= MIN_FIXED_FOOTER_WINDOW_HEIGHT;
  const isCentered = hasSidebar && isFooterFixed;
  const layerProps = useSheetLayerProps();
  const offset = useSharedValue(ENTRANCE_DISTANCE);
  useBackHandler(onClose);
  useAnnouncement(title);

  useEffect(() => {
    // The Portal mounts its children after this effect, so an autoFocus field keeps its keyboard.
    Keyboard.dismiss();
    offset.set(withTiming(0, { duration: durations.sheet }));
  }, [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, { duration: durations.stateChange }));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });
  const panelPosition = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropFade = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / ENTRANCE_DISTANCE }));

  return (
    <Portal>
      <View
        {...layerProps}
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, backdropFade]} />
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, isCentered && styles.centeredFrame, { marginTop: insets.top }]}
        >
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            style={[
              styles.panel,
              isCentered ? styles.centeredPanel : { paddingBottom: insets.bottom + spacing.md },
              panelPosition,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                {!isCentered && <View style={styles.handle} />}
                <Text
                  role="heading"
                  variant="title"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.5}
                  style={styles.title}
                >
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
              {footer && !isFooterFixed && <View style={styles.scrollingFooter}>{footer}</View>}
            </ScrollView>
            {footer && isFooterFixed && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1, justifyContent: 'flex-end', paddingTop: spacing.lg },
  centeredFrame: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.canvas,
  },
  centeredPanel: { borderRadius: radii.sheet, paddingBottom: spacing.xl, marginBottom: spacing.xl },
  header: { paddingHorizontal: spacing.xl, paddingTop: 10, paddingBottom: spacing.md },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.controlBorder,
  },
  title: { marginTop: spacing.lg },
  content: { paddingHorizontal: spacing.xl, gap: spacing.md },
  scrollingFooter: { gap: spacing.sm },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.lg, gap: spacing.sm },
}));
