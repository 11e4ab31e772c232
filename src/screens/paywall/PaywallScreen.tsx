import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { EmptyState } from '../../components/EmptyState';
import { FeatureList } from '../../components/FeatureList';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useProducts, usePurchases } from '../../hooks/billing/usePurchases';
import { useAccount } from '../../hooks/useAccount';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useGoBack } from '../../navigation/detailNavigation';
import type { RootParamList } from '../../navigation/routes';
import type { ProductId } from '../../services/billing';
import { spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';
import { getHeadline, PRO_FEATURES } from './paywallText';
import { ProductCard } from './ProductCard';

type Purchases = ReturnType<typeof usePurchases>;

function PurchaseNotice({ purchases }: { purchases: Purchases }): ReactElement | null {
  const { error, outcome, request, isRunning, hasPendingReceipt } = purchases;
  if (error) {
    const fallback =
      request === 'restore'
        ? 'The store could not restore your purchases. Please try again.'
        : 'The purchase did not go through, and you were not charged.';
    return (
      <Banner
        icon="alert-circle-outline"
        isError
        message={getErrorText(error, { default: fallback })}
      />
    );
  }
  if (hasPendingReceipt && !isRunning) {
    return (
      <Banner
        icon="time-outline"
        isAnnounced
        message="Your purchase is safe. It will be added as soon as Carrel can be reached."
      />
    );
  }
  if (outcome === 'deferred') {
    return (
      <Banner
        icon="time-outline"
        isAnnounced
        message="The store is waiting for approval. Your purchase will be added after that."
      />
    );
  }
  if (outcome === 'nothingToRestore') {
    return (
      <Banner
        icon="information-circle-outline"
        isAnnounced
        message="The store has no purchases to restore."
      />
    );
  }
  if (request === 'restore' && outcome === 'paid') {
    return (
      <Banner
        icon="information-circle-outline"
        isAnnounced
        message="The store has no active subscription."
      />
    );
  }
  return null;
}

function PurchaseSuccess({ isCreditPack }: { isCreditPack: boolean }): ReactElement {
  const goBack = useGoBack();
  const title = isCreditPack ? '100 credits added' : 'Welcome to Pro';
  useAnnouncement(title);
  return (
    <DetailScreen isModal footer={<Button label="Done" onPress={goBack} style={styles.footer} />}>
      <EmptyState
        icon="checkmark-circle-outline"
        title={title}
        message={
          isCreditPack
            ? 'They are ready to use, and never expire.'
            : 'Everything now syncs, and weekly backup can be turned on in Settings.'
        }
      />
    </DetailScreen>
  );
}

export function PaywallScreen({ reason }: RootParamList['Paywall']): ReactElement {
  const { data: account } = useAccount();
  const products = useProducts();
  const purchases = usePurchases();
  const [chosenId, setChosenId] = useState<ProductId>(
    reason === 'buyCredits' ? 'credits_100' : 'pro_annual',
  );

  if (!account) return <DetailScreen isModal>{null}</DetailScreen>;

  const isPro = account.plan === 'pro';
  const isCreditPack = purchases.request === 'credits_100';
  const isRecorded = purchases.outcome === 'paid' && !purchases.hasPendingReceipt;
  if (isRecorded && (isCreditPack || isPro)) return <PurchaseSuccess isCreditPack={isCreditPack} />;

  const { title, message } = getHeadline(reason, account);
  const offeredProducts = products.data?.filter(({ id }) => !isPro || id === 'credits_100') ?? [];
  const selectedProduct = offeredProducts.find(({ id }) => id === chosenId) ?? offeredProducts[0];
  const isRestoring = purchases.isRunning && purchases.request === 'restore';
  const isPurchasing = purchases.isRunning && !isRestoring;

  return (
    <DetailScreen
      isModal
      footer={
        selectedProduct && (
          <View style={styles.footer}>
            <PurchaseNotice purchases={purchases} />
            <Button
              label="Continue"
              variant="accent"
              isLoading={isPurchasing}
              isDisabled={isRestoring || (purchases.hasPendingReceipt && !isPurchasing)}
              onPress={() => purchases.start(selectedProduct.id)}
            />
            <Button
              label="Restore purchases"
              variant="text"
              isLoading={isRestoring}
              isDisabled={isPurchasing}
              onPress={() => purchases.start('restore')}
            />
          </View>
        )
      }
    >
      <DetailScrollView>
        <View style={styles.content}>
          <View style={styles.stack}>
            <Text role="heading" variant="screenTitle">
              {title}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {message}
            </Text>
          </View>
          <FeatureList features={PRO_FEATURES} />
          {products.isPending && <Spinner label="Loading prices" />}
          {products.error && (
            <Banner
              icon="alert-circle-outline"
              message="Prices could not be loaded."
              isError
              action={{ label: 'Retry', onPress: products.refetch }}
            />
          )}
          {products.data?.length === 0 && (
            <Banner
              icon="storefront-outline"
              message="Purchases are not available in this version of Carrel. Your library and its export stay free."
            />
          )}
          {selectedProduct && (
            <View role="radiogroup" aria-label="Plan" style={styles.stack}>
              {offeredProducts.map((product) => (
                <ProductCard
                  key={product.id}
                  product={product}
                  isSelected={product === selectedProduct}
                  onSelect={() => setChosenId(product.id)}
                />
              ))}
            </View>
          )}
        </View>
      </DetailScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  stack: { gap: spacing.sm },
  footer: { flex: 1, gap: spacing.sm },
});
