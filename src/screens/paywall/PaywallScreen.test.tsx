import { screen, userEvent } from '@testing-library/react-native';

import { createFakeBilling, type BillingResult } from '../../../dev/billing.fake';
import { renderApp, type RouteHandlers } from '../../../tests/support/renderApp';

async function openPaywall(billingResult: BillingResult, routes: RouteHandlers = {}) {
  const billing = createFakeBilling(
    () => billingResult,
    () => 'transaction',
  );
  const { requests } = await renderApp({ services: { billing }, routes });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Upgrade' }));
  return () => requests.filter(({ route }) => route === 'POST /billing/purchases');
}

async function pressContinue() {
  await userEvent.press(await screen.findByRole('button', { name: 'Continue' }));
}

test.each(['cancel', 'fail'] as const)(
  'a purchase with result %s sends no receipt',
  async (result) => {
    const getPurchaseRequests = await openPaywall(result);

    await pressContinue();

    await screen.findByRole('button', { name: 'Continue', busy: false });
    expect(getPurchaseRequests()).toEqual([]);
  },
);

test('a receipt of another account is explained', async () => {
  await openPaywall('succeed', {
    'POST /billing/purchases': () => ({ status: 409, data: { code: 'receipt_used', message: '' } }),
  });

  await pressContinue();

  expect(await screen.findByText(/belongs to another Carrel account/)).toBeOnTheScreen();
});

test('without a store, the paywall offers nothing to buy', async () => {
  await openPaywall('noStore');

  await screen.findByText(/Purchases are not available/);

  expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen();
});
