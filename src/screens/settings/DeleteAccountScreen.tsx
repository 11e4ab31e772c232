import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useDeleteAccount } from '../../hooks/useAccountData';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useOpenDetail } from '../../navigation/detailNavigation';
import { spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactElement {
  const openDetail = useOpenDetail();
  const { isOffline } = useSyncStatus();
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  const [typedText, setTypedText] = useState('');

  return (
    <DetailScreen
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          isLoading={isPending}
          isDisabled={isOffline || typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
          onPress={deleteAccount}
          style={styles.deleteButton}
        />
      }
    >
      <DetailScrollView title="Delete account">
        <View style={styles.content}>
          <Text variant="secondary" color="textSecondary">
            This erases every chat, session, bookmark, note, recording, answer and credit in your
            account. Your other devices erase their copies when they next connect. It cannot be
            undone.
          </Text>
          <Banner
            icon="card-outline"
            message="A subscription must be cancelled separately, in your app store."
          />
          <Button
            label="Export first"
            icon="download-outline"
            variant="outline"
            onPress={() => openDetail({ name: 'Export' })}
          />
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedText}
            onChangeText={setTypedText}
            autoCapitalize="characters"
            autoCorrect={false}
            error={error ? getErrorText(error) : undefined}
          />
          {isOffline && <Banner icon="cloud-offline-outline" message="Needs connection" />}
        </View>
      </DetailScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg }, deleteButton: { flex: 1 } });
