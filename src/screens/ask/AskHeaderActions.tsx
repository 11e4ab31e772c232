import type { ReactElement } from 'react';

import type { Account } from '../../../common/api/types';
import { formatCount } from '../../../common/text';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { useRootNavigation } from '../../navigation/detailNavigation';

interface AskHeaderActionsProps {
  credits: Account['credits'];
  onOpenHistory: () => void;
  /** Undefined while there is no conversation to leave. */
  onStartNew?: () => void;
}

export function AskHeaderActions({
  credits,
  onOpenHistory,
  onStartNew,
}: AskHeaderActionsProps): ReactElement {
  const navigation = useRootNavigation();
  const creditCount = credits.monthlyRemaining + credits.purchasedRemaining;
  const reason = creditCount === 0 ? 'credits' : 'buyCredits';
  return (
    <>
      <Chip
        icon="flash"
        iconColor={creditCount === 0 ? 'textTertiary' : 'accentText'}
        label={formatCount(creditCount, 'credit')}
        onPress={() => navigation.navigate('Paywall', { reason })}
      />
      <IconButton icon="time-outline" label="History" size={24} onPress={onOpenHistory} />
      {onStartNew && (
        <IconButton icon="create-outline" label="New question" size={24} onPress={onStartNew} />
      )}
    </>
  );
}
