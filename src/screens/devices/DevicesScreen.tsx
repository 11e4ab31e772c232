import { useState, type ReactElement } from 'react';

import type { AuthSession } from '../../../common/api/types';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Spinner } from '../../components/Spinner';
import { useAuthSessions, useRevokeAuthSession } from '../../hooks/useDevices';
import { showError } from '../../stores/snackbarStore';
import { formatDayAndTime } from '../../utils/dates';
import { getErrorText } from '../../utils/errorText';
import { PairingCard } from './PairingCard';

export function DevicesScreen(): ReactElement {
  const { data: authSessions, error, isPending, refetch } = useAuthSessions();
  const { mutate: revokeAuthSession } = useRevokeAuthSession();
  const [sessionToRevoke, setSessionToRevoke] = useState<AuthSession | null>(null);

  return (
    <DetailScreen>
      <DetailScrollView title="Browsers and devices">
        <PairingCard />
        <SectionHeading>Signed in</SectionHeading>
        {isPending && <Spinner />}
        {error && (
          <Banner
            icon="cloud-offline-outline"
            message={getErrorText(error, { unreachable: 'Needs connection' })}
            action={{ label: 'Retry', onPress: refetch }}
          />
        )}
        {authSessions?.map((session) => (
          <ListRow
            key={session.id}
            label={session.deviceName}
            description={
              session.isCurrent
                ? 'This device'
                : `Last used: ${formatDayAndTime(session.lastUsedAt)}`
            }
            leading={
              <Icon
                name={session.scope === 'app' ? 'phone-portrait-outline' : 'globe-outline'}
                color="textSecondary"
              />
            }
            trailing={
              !session.isCurrent && (
                <Chip
                  label="Remove"
                  accessibilityLabel={`Remove ${session.deviceName}`}
                  onPress={() => setSessionToRevoke(session)}
                />
              )
            }
          />
        ))}
      </DetailScrollView>
      {sessionToRevoke && (
        <ConfirmSheet
          title={`Remove ${sessionToRevoke.deviceName}?`}
          message="It is signed out and stops syncing at once. What it saved stays in your library."
          confirmLabel="Remove"
          onConfirm={() => revokeAuthSession(sessionToRevoke.id, { onError: showError })}
          onClose={() => setSessionToRevoke(null)}
        />
      )}
    </DetailScreen>
  );
}
