import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import type { SignInFlow } from '../../hooks/auth/useSignIn';
import { createThemedStyles, spacing } from '../../theme';
import { getErrorText, INVALID_EMAIL_TEXT } from '../../utils/errorText';

const schema = z.object({
  email: z.string().trim().regex(z.regexes.unicodeEmail, INVALID_EMAIL_TEXT),
});

export function EmailForm({ flow }: { flow: SignInFlow }): ReactElement {
  const styles = useStyles();
  const { sendMail, signInWithApple } = flow;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email: '' },
  });
  const submitEmail = handleSubmit(({ email }) => sendMail.start(email));

  return (
    <>
      <FormField
        control={control}
        name="email"
        label="Email"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
        error={
          sendMail.error
            ? getErrorText(sendMail.error, { invalid_request: INVALID_EMAIL_TEXT })
            : undefined
        }
      />
      <Button
        label="Email me a sign-in link"
        variant="accent"
        isLoading={sendMail.isPending}
        onPress={submitEmail}
      />
      {signInWithApple && (
        <>
          <View style={styles.separator}>
            <View style={styles.line} />
            <Text variant="preview" color="textTertiary">
              or
            </Text>
            <View style={styles.line} />
          </View>
          <Button
            label="Sign in with Apple"
            icon="logo-apple"
            isLoading={signInWithApple.isPending}
            onPress={signInWithApple.start}
          />
          {signInWithApple.error && (
            <Banner
              icon="alert-circle-outline"
              isError
              message={getErrorText(signInWithApple.error, {
                default: 'Apple could not sign you in. Try again, or use your email.',
              })}
            />
          )}
        </>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  separator: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
