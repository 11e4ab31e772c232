import { createContext, useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDetailPane, useGoBack } from '../navigation/detailNavigation';
import { createThemedStyles, sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface DetailScreenProps {
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Buttons fixed to the bottom edge, side by side. */
  footer?: ReactNode;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  /** Replaces going back. */
  onClose?: () => void;
  /** A DetailScrollView, or a list of the screen's own. */
  children: ReactNode;
}

/** The frame of every screen above the tabs, and of the detail pane on a tablet. */
export function DetailScreen({
  actions,
  footer,
  isModal = false,
  onClose,
  children,
}: DetailScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const isBesideList = useDetailPane()?.isBesideList ?? false;
  const footerPadding = Math.max(insets.bottom, spacing.md);

  return (
    <View style={[styles.screen, { paddingTop: Math.max(insets.top, spacing.sm) }]}>
      <View style={[styles.column, styles.topBar]}>
        {!isBesideList && (
          <IconButton
            icon={isModal ? 'close' : 'chevron-back'}
            label={isModal ? 'Close' : 'Back'}
            size={24}
            onPress={onClose ?? goBack}
          />
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={[styles.column, styles.body]}>{children}</View>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: footerPadding - spacing.md }}
          style={[styles.footer, { paddingBottom: footerPadding }]}
        >
          <View style={[styles.column, styles.footerButtons]}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const SCROLL_TARGET_MARGIN = 96;

/** Scrolls the enclosing DetailScrollView so that a view inside it is near the top. */
export const ScrollToViewContext = createContext<(view: View) => void>(() => undefined);

interface DetailScrollViewProps {
  title?: string;
  children: ReactNode;
}

/** Scrolling content with the screen's gutter, which keeps a focused field above the keyboard. */
export function DetailScrollView({ title, children }: DetailScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const scrollToView = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) => {
      // A view that is already on the first screen stays below the item's title.
      const isOnFirstScreen = y < 4 * SCROLL_TARGET_MARGIN;
      scrollView.current?.scrollTo({
        y: isOnFirstScreen ? 0 : y - SCROLL_TARGET_MARGIN,
        animated: false,
      });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollView}
      tabIndex={0}
      bottomOffset={sizes.control + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.scrollContainer}
    >
      <View ref={content} style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
        {title !== undefined && (
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
        )}
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  column: { width: '100%', maxWidth: sizes.readingColumn + 2 * spacing.lg, alignSelf: 'center' },
  topBar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  actions: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  body: { flex: 1 },
  scrollContainer: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  title: { marginBottom: spacing.sm },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.canvas,
  },
  footerButtons: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
