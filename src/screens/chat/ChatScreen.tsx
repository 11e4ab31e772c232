import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CHAT_SITE_NAMES } from '../../../common/chatSites';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ItemHeader } from '../../components/ItemHeader';
import { ItemMenu } from '../../components/ItemMenu';
import { useCanUseAi } from '../../hooks/useCanUseAi';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useLayout } from '../../hooks/useLayout';
import { useShareChat } from '../../hooks/useWholeChat';
import { useAskAboutItem } from '../../navigation/detailNavigation';
import type { ItemScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { FindBar } from './FindBar';
import { TurnList } from './TurnList';

export function ChatScreen({ item, passage }: ItemScreenProps<'chat'>): ReactElement {
  const { hasSidebar } = useLayout();
  const { openUrl } = useDeviceActions();
  const shareChat = useShareChat(item);
  const askAboutItem = useAskAboutItem();
  const [isFinding, setIsFinding] = useState(false);
  const [target, setTarget] = useState(passage);
  const siteName = CHAT_SITE_NAMES[item.site];
  const hasTurns = item.turnCount > 0;
  const canAsk = useCanUseAi(item) && hasTurns && !isFinding;
  const openOriginal = (): void => openUrl(item.sourceUrl);
  const askProps = {
    label: 'Ask about this',
    icon: 'sparkles-outline',
    onPress: () => askAboutItem(item.id),
  } as const;

  const header = (
    <View>
      <ItemHeader item={item}>
        <Chip
          label={item.modelLabel ? `${siteName} · ${item.modelLabel}` : siteName}
          trailingIcon="open-outline"
          onPress={openOriginal}
        />
      </ItemHeader>
      {item.isPartial && hasTurns && (
        <Banner
          icon="information-circle-outline"
          message="Partial chat: only the messages that were on screen were saved."
          action={{ label: 'Open original', onPress: openOriginal }}
          style={styles.partialNotice}
        />
      )}
    </View>
  );

  return (
    <DetailScreen
      actions={
        <>
          {canAsk && hasSidebar && <Chip isPrimary {...askProps} />}
          {hasTurns && (
            <IconButton
              icon="search-outline"
              label="Find in chat"
              onPress={() => setIsFinding(!isFinding)}
            />
          )}
          <IconButton icon="share-outline" label="Share as Markdown" onPress={shareChat} />
          <ItemMenu item={item} />
        </>
      }
      footer={canAsk && !hasSidebar && <Button {...askProps} style={styles.askButton} />}
    >
      {isFinding && (
        <FindBar itemId={item.id} onFind={setTarget} onClose={() => setIsFinding(false)} />
      )}
      {hasTurns ? (
        <TurnList
          key={target?.turnId}
          itemId={item.id}
          assistantName={siteName}
          header={header}
          target={target}
        />
      ) : (
        <DetailScrollView>
          {header}
          <EmptyState
            icon="link-outline"
            title="Only the link is saved"
            message={
              item.fullTextStored
                ? 'This chat had no messages when it was saved.'
                : '“Sync full text of chats” was off, so its messages stayed in your browser.'
            }
          >
            <Button label={`Open in ${siteName}`} icon="open-outline" onPress={openOriginal} />
          </EmptyState>
        </DetailScrollView>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  partialNotice: { marginBottom: spacing.md },
  askButton: { flex: 1 },
});
