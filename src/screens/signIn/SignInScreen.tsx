import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { useAuth, type SignOutReason } from '../../hooks/auth/useAuth';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useShareInbox } from '../../hooks/useShareInbox';
import { sizes, spacing } from '../../theme';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

const SIGN_OUT_NOTICES: Record<SignOutReason, string | null> = {
  requested: null,
  unauthorized: 'This device was signed out. Sign in again to continue; nothing was erased.',
  accountDeleted: 'Your account was deleted, along with its library on this device.',
};

export function SignInScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { signOutReason } = useAuth();
  const flow = useSignIn();
  const { share } = useShareInbox();
  const notice = signOutReason && SIGN_OUT_NOTICES[signOutReason];

  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * sizes.control + spacing.lg}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingTop: insets.top + spacing.xl, paddingBottom: insets.bottom + spacing.lg },
      ]}
    >
      <View style={styles.main}>
        <View style={styles.introduction}>
          <Wordmark fontSize={56} />
          <Text color="textSecondary" isCentered style={styles.tagline}>
            Every AI chat, tab and thought, ready when you ask.
          </Text>
        </View>
        {notice && <Banner icon="information-circle-outline" message={notice} />}
        {share && <Banner icon="share-outline" message="Sign in to save what you shared." />}
        {flow.request === null && <EmailForm flow={flow} />}
        {flow.request && <CodeForm flow={flow} email={flow.request.email} />}
      </View>
      <View style={styles.privacyNote}>
        <Icon name="lock-closed-outline" size={12} color="textTertiary" />
        <Text variant="metadata" color="textTertiary" style={styles.privacyText}>
          Private by default. No ads, no sale of data.
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.formColumn,
    alignSelf: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xxl,
  },
  main: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  introduction: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xl },
  tagline: { maxWidth: 270 },
  privacyNote: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -spacing.md,
  },
  privacyText: { flexShrink: 1 },
});
