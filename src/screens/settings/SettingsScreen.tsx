import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ErrorState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SectionHeading } from '../../components/SectionHeading';
import { SwitchRow } from '../../components/SwitchRow';
import { TabScreen } from '../../components/TabScreen';
import type { AccountChanges } from '../../database/actions/account';
import { useAccount } from '../../hooks/useAccount';
import { useContexts } from '../../hooks/useContexts';
import { useAuthSessions } from '../../hooks/useDevices';
import { useLibraryActions } from '../../hooks/useLibrary';
import { useOpenDetail, useRootNavigation } from '../../navigation/detailNavigation';
import { showError } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { ConsentSheet } from '../../components/ConsentSheet';
import { LinkRow } from './LinkRow';
import { PlanCard } from './PlanCard';
import { SignOutSheet } from './SignOutSheet';
import { ThemeRow } from './ThemeRow';

export function SettingsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const openDetail = useOpenDetail();
  const actions = useLibraryActions();
  const { data: account, error, refetch } = useAccount();
  const { data: contexts } = useContexts();
  const { data: authSessions } = useAuthSessions();
  const [openSheet, setOpenSheet] = useState<'consent' | 'signOut' | null>(null);
  const updateAccount = (changes: AccountChanges): Promise<void> =>
    actions.updateAccount(changes).catch(showError);

  if (!account) {
    return (
      <TabScreen title="Settings">
        {error && <ErrorState error={error} onRetry={refetch} />}
      </TabScreen>
    );
  }

  const isPro = account.plan === 'pro';
  return (
    <TabScreen title="Settings">
      <ScrollView contentContainerStyle={styles.content}>
        <OfflineBanner style={styles.banner} />
        <PlanCard account={account} />

        <SectionHeading style={styles.heading}>Privacy</SectionHeading>
        <SwitchRow
          label="AI features"
          description="Sends matching passages when you ask"
          isOn={account.aiConsent}
          onChange={(isOn) =>
            isOn ? setOpenSheet('consent') : updateAccount({ aiConsent: false })
          }
        />
        <SwitchRow
          label="Sync full text of chats"
          description="Off keeps only the title, site and link"
          isOn={account.chatFullTextSync}
          onChange={(chatFullTextSync) => updateAccount({ chatFullTextSync })}
        />

        <SectionHeading style={styles.heading}>Library</SectionHeading>
        <LinkRow
          label="Contexts"
          value={contexts?.length}
          onPress={() => openDetail({ name: 'Contexts' })}
        />
        <LinkRow
          label="Browsers and devices"
          value={authSessions?.length}
          onPress={() => openDetail({ name: 'Devices' })}
        />
        <SwitchRow
          label="Weekly Safari backup"
          description={isPro ? 'Saves new open tabs once a day' : 'Available with Pro'}
          isOn={isPro && account.weeklyBackup}
          isDisabled={!isPro}
          hasDivider={isPro}
          onChange={(weeklyBackup) => updateAccount({ weeklyBackup })}
        />
        {!isPro && (
          <LinkRow
            label="Get backup with Pro"
            labelColor="accentText"
            onPress={() => navigation.navigate('Paywall', { reason: 'weeklyBackup' })}
            style={styles.followUpRow}
          />
        )}
        <ThemeRow />
        <LinkRow label="Trash" onPress={() => openDetail({ name: 'Trash' })} />
        <LinkRow label="Export" onPress={() => openDetail({ name: 'Export' })} />

        <SectionHeading style={styles.heading}>Account</SectionHeading>
        <LinkRow
          label="Buy credits"
          onPress={() => navigation.navigate('Paywall', { reason: 'buyCredits' })}
        />
        <LinkRow label="About" onPress={() => openDetail({ name: 'About' })} />
        <ListRow label="Sign out" onPress={() => setOpenSheet('signOut')} />
        <LinkRow
          label="Delete account"
          labelColor="destructive"
          hasDivider={false}
          onPress={() => openDetail({ name: 'DeleteAccount' })}
        />
      </ScrollView>
      {openSheet === 'consent' && <ConsentSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={() => setOpenSheet(null)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
  banner: { marginBottom: spacing.sm },
  heading: { paddingTop: spacing.xl, paddingBottom: 0 },
  followUpRow: { marginTop: -spacing.md },
});
