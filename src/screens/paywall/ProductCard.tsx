import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Product } from '../../services/billing';
import { createThemedStyles, spacing } from '../../theme';
import { describeProduct, formatPrice } from './paywallText';

interface ProductCardProps {
  product: Product;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProductCard({ product, isSelected, onSelect }: ProductCardProps): ReactElement {
  const styles = useStyles();
  const { name, detail } = describeProduct(product);
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? 'accentText' : 'controlBorder'}
      />
      <View style={styles.texts}>
        <Text variant="cardTitle">{name}</Text>
        <Text variant="metadata" color="textTertiary">
          {detail}
        </Text>
      </View>
      <Text variant="button">{formatPrice(product.price, product.currency)}</Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selectedCard: { borderWidth: 2, borderColor: colors.accent, paddingHorizontal: 13 },
  texts: { flex: 1 },
}));
