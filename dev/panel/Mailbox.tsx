import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListRow } from '../../src/components/ListRow';
import { SectionHeading } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { useDevControls } from '../controls';
import type { DevApi } from '../devApi';

export function Mailbox({ devApi }: { devApi: DevApi }): ReactElement {
  const { data: mails = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: () => devApi.getMail(),
    refetchInterval: 2_000,
  });
  return (
    <>
      <SectionHeading>Mailbox</SectionHeading>
      {mails.length === 0 && (
        <Text variant="preview" color="textSecondary">
          Sign-in mail appears here.
        </Text>
      )}
      {mails.slice(0, 3).map(({ to, code }) => (
        <ListRow
          key={code}
          label={code}
          description={`To ${to}. Tap to open its link.`}
          onPress={() =>
            useDevControls.setState({
              incomingLink: `carrel://sign-in?code=${code}`,
              isPanelOpen: false,
            })
          }
        />
      ))}
    </>
  );
}
