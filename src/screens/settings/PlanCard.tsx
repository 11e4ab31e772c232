import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Account } from '../../../common/api/types';
import { FREE_ITEM_LIMIT, MONTHLY_CREDITS } from '../../../common/limits';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useRootNavigation } from '../../navigation/detailNavigation';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';

interface UsageProps {
  label: string;
  text: string;
  progress?: { value: number; maximum: number };
}

function Usage({ label, text, progress }: UsageProps): ReactElement {
  return (
    <View style={styles.usage}>
      <View style={styles.usageTexts}>
        <Text variant="metadata" color="textSecondary">
          {label}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {text}
        </Text>
      </View>
      {progress && <ProgressBar label={label} {...progress} />}
    </View>
  );
}

export function PlanCard({ account }: { account: Account }): ReactElement {
  const navigation = useRootNavigation();
  const { email, plan, itemCount, credits } = account;
  const isPro = plan === 'pro';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.identity}>
          <Text variant="cardTitle" numberOfLines={1} ellipsizeMode="middle">
            {email ?? 'Signed in with Apple'}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {isPro ? 'Pro plan' : 'Free plan'}
          </Text>
        </View>
        <Chip
          label={isPro ? 'Your plan' : 'Upgrade'}
          isPrimary={!isPro}
          onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
        />
      </View>
      <Usage
        label="Synced items"
        text={`${itemCount.toLocaleString('en-US')}${isPro ? ' · no limit' : ` of ${FREE_ITEM_LIMIT}`}`}
        progress={isPro ? undefined : { value: itemCount, maximum: FREE_ITEM_LIMIT }}
      />
      <Usage
        label="AI credits"
        text={`${credits.monthlyRemaining} left · resets ${formatDate(credits.resetsAt)}`}
        progress={{ value: credits.monthlyRemaining, maximum: MONTHLY_CREDITS[plan] }}
      />
      {credits.purchasedRemaining > 0 && (
        <Usage label="Bought credits" text={`${credits.purchasedRemaining} left`} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identity: { flex: 1 },
  usage: { gap: spacing.xs },
  usageTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
