import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_SEARCH_QUERY_LENGTH } from '../../common/limits';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { BareInput } from './TextField';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  onSubmit: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  onSubmit,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" size={19} color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={18}
          color="textTertiary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.composer,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inset,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget },
}));
