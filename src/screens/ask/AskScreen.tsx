import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { formatISO } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { AskQuery, Preset } from '../../../common/api/types';
import { MAX_QUESTION_LENGTH } from '../../../common/limits';
import { countCodePoints, formatCount } from '../../../common/text';
import type { QuestionRequest } from '../../api/ask';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConsentSheet } from '../../components/ConsentSheet';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { TabScreen } from '../../components/TabScreen';
import { useConversation, type Exchange } from '../../hooks/ask/useConversation';
import { useAccount } from '../../hooks/useAccount';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useRootNavigation } from '../../navigation/detailNavigation';
import type { TabParamList } from '../../navigation/routes';
import { showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { AskHeaderActions } from './AskHeaderActions';
import { AskStart } from './AskStart';
import { Composer } from './Composer';
import { ExchangeList } from './ExchangeList';
import { HistorySheet } from './HistorySheet';
import { PRESETS } from './presets';
import { PreviewSheet } from './PreviewSheet';
import { ScopeSheet } from './ScopeSheet';
import { useAskScope } from './useAskScope';

type AskScreenProps = BottomTabScreenProps<TabParamList, 'Ask'>;

export function AskScreen({ navigation, route }: AskScreenProps): ReactElement {
  const rootNavigation = useRootNavigation();
  const isFocused = useIsFocused();
  const account = useAccount();
  const { isOffline, syncNow } = useSyncStatus();
  const conversation = useConversation({
    onNoCredits: () => rootNavigation.navigate('Paywall', { reason: 'credits' }),
  });
  const [text, setText] = useState('');
  const [preset, setPreset] = useState<Preset | null>(null);
  const [contextId, setContextId] = useState<string | null>(null);
  const [reopenedItemId, setReopenedItemId] = useState<string | undefined>();
  const [openSheet, setOpenSheet] = useState<'history' | 'scope' | null>(null);
  const [previewRequest, setPreviewRequest] = useState<QuestionRequest | null>(null);
  const [isConsentDismissed, setIsConsentDismissed] = useState(false);

  const routeItemId = route.params?.itemId;
  const [previousRouteItemId, setPreviousRouteItemId] = useState(routeItemId);
  if (routeItemId !== previousRouteItemId) {
    setPreviousRouteItemId(routeItemId);
    // "Ask about this" starts its own conversation.
    if (routeItemId) conversation.clearExchanges();
  }
  const itemId = routeItemId ?? reopenedItemId;
  const scope = useAskScope(itemId, contextId);

  const hasConsent = account.data?.aiConsent === true;
  const hasExchanges = conversation.exchanges.length > 0;
  const question = text.trim();
  const excessLength = countCodePoints(question) - MAX_QUESTION_LENGTH;
  const problem =
    excessLength > 0
      ? `This question is ${formatCount(excessLength, 'character')} too long.`
      : scope.problem;
  const canSend =
    (question !== '' || preset !== null) && !problem && !isOffline && !conversation.isStreaming;

  function buildRequest(): QuestionRequest {
    const { previousAskId } = conversation;
    return { question, preset, ...scope.fields, previousAskId, askedAt: formatISO(new Date()) };
  }

  function sendQuestion(): void {
    Keyboard.dismiss();
    conversation.sendQuestion(buildRequest());
    setText('');
    setPreset(null);
  }

  function editQuestion({ askId, request }: Exchange): void {
    conversation.removeExchange(askId);
    setText(request.question);
    setPreset(request.preset ?? null);
  }

  function selectScope(selectedContextId: string | null): void {
    navigation.setParams({ itemId: undefined });
    setReopenedItemId(undefined);
    setContextId(selectedContextId);
  }

  function openStoredAnswer(askQuery: AskQuery): void {
    setOpenSheet(null);
    setPreset(null);
    selectScope(askQuery.contextId);
    setReopenedItemId(askQuery.itemIds?.[0]);
    conversation
      .openStoredAnswer(askQuery.id)
      .catch(() => showSnackbar('This answer could not be opened.'));
  }

  function getPlaceholder(): string {
    if (preset) return PRESETS[preset].placeholder;
    if (conversation.previousAskId || conversation.isStreaming) return 'Ask a follow-up';
    return itemId ? 'Ask about this item' : 'Ask about anything you saved';
  }

  function renderComposer(): ReactElement {
    return (
      <>
        {isOffline && (
          <Banner
            icon="cloud-offline-outline"
            message="Needs connection"
            action={{ label: 'Reconnect', onPress: syncNow }}
          />
        )}
        {problem && <Banner icon="information-circle-outline" message={problem} />}
        <Composer
          text={text}
          placeholder={getPlaceholder()}
          scope={scope}
          canSend={canSend}
          onChangeText={setText}
          onChangeScope={() => setOpenSheet('scope')}
          onSend={sendQuestion}
          onPreview={hasExchanges ? () => setPreviewRequest(buildRequest()) : undefined}
        />
      </>
    );
  }

  function renderContent(): ReactElement | null {
    if (account.isError) return <ErrorState error={account.error} onRetry={account.refetch} />;
    if (account.isPending) return null;
    const turnOnButton = (
      <Button
        label="Turn on AI features"
        variant="outline"
        onPress={() => setIsConsentDismissed(false)}
      />
    );
    if (hasExchanges) {
      return (
        <>
          <ExchangeList
            exchanges={conversation.exchanges}
            onRetry={conversation.retryExchange}
            onEdit={question === '' ? editQuestion : undefined}
            onPreview={setPreviewRequest}
          />
          <View style={styles.footer}>{hasConsent ? renderComposer() : turnOnButton}</View>
        </>
      );
    }
    if (!hasConsent) {
      return (
        <ScrollView tabIndex={0} contentContainerStyle={styles.scrollContent}>
          <EmptyState
            icon="sparkles-outline"
            title="AI features are off"
            message="Nothing goes to an AI provider. Turn them on to get answers and drafts from your library. Earlier answers stay in History."
          >
            {turnOnButton}
          </EmptyState>
        </ScrollView>
      );
    }
    return (
      <AskStart
        composer={renderComposer()}
        selectedPreset={preset}
        onSelectPreset={setPreset}
        canPreview={canSend}
        onPreview={() => setPreviewRequest(buildRequest())}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TabScreen
        title="Ask"
        actions={
          account.data && (
            <AskHeaderActions
              credits={account.data.credits}
              onOpenHistory={() => setOpenSheet('history')}
              onStartNew={hasExchanges ? conversation.clearExchanges : undefined}
            />
          )
        }
      >
        {renderContent()}
      </TabScreen>
      {isFocused && account.isSuccess && !hasConsent && !isConsentDismissed && (
        <ConsentSheet onClose={() => setIsConsentDismissed(true)} />
      )}
      {openSheet === 'scope' && (
        <ScopeSheet scope={scope} onSelect={selectScope} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'history' && (
        <HistorySheet
          onOpen={openStoredAnswer}
          onDeleted={conversation.removeExchange}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {previewRequest && (
        <PreviewSheet
          request={previewRequest}
          exchanges={conversation.exchanges}
          onClose={() => setPreviewRequest(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
