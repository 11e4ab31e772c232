import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Text } from '../../components/Text';
import type { SignInFlow } from '../../hooks/auth/useSignIn';
import { useBackHandler } from '../../hooks/useBackHandler';
import { fonts, spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';

const CODE_LENGTH = 8;

const schema = z.object({
  code: z
    .string()
    .refine(
      (code) => code.replace(/[\s-]/g, '').length === CODE_LENGTH,
      `The code has ${CODE_LENGTH} letters and digits.`,
    ),
});

interface CodeFormProps {
  flow: SignInFlow;
  email: string;
}

export function CodeForm({ flow, email }: CodeFormProps): ReactElement {
  const { verifyCode, sendMail, cancelRequest } = flow;
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const submitCode = handleSubmit(({ code }) => verifyCode.start(code));
  const error = verifyCode.error ?? sendMail.error;
  useBackHandler(cancelRequest);

  function resendMail(): void {
    reset();
    sendMail.start(email);
  }

  return (
    <>
      <View style={styles.instructions}>
        <Text role="heading" variant="subtitle">
          Check your email
        </Text>
        <Text variant="secondary" color="textSecondary">
          We sent a link to {email}. Open it on this device, or type its code. It works for 15
          minutes.
        </Text>
      </View>
      <FormField
        control={control}
        name="code"
        label="Code"
        placeholder="XXXX-XXXX"
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => submitCode()}
        error={error ? getErrorText(error) : undefined}
        style={styles.codeField}
      />
      <Button
        label="Sign in"
        variant="accent"
        isLoading={verifyCode.isPending}
        onPress={submitCode}
      />
      <View>
        <Button
          label="Send a new link"
          variant="text"
          isLoading={sendMail.isPending}
          onPress={resendMail}
        />
        <Button label="Use another address" variant="text" onPress={cancelRequest} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.xs },
  codeField: { fontFamily: fonts.medium, letterSpacing: 2 },
});
