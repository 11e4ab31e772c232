import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { Text } from '../../components/Text';

interface LinkRowProps extends ListRowProps {
  value?: string | number;
}

/** A settings row that opens a screen or a sheet. */
export function LinkRow({ value, ...rowProps }: LinkRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <>
          {value !== undefined && (
            <Text variant="secondary" color="textSecondary">
              {value}
            </Text>
          )}
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </>
      }
    />
  );
}
