import type { Account } from '../../../common/api/types';
import { FREE_ITEM_LIMIT, MONTHLY_CREDITS } from '../../../common/limits';
import type { Feature } from '../../components/FeatureList';
import type { PaywallReason } from '../../navigation/routes';
import type { Product } from '../../services/billing';
import { formatDate } from '../../utils/dates';

interface Headline {
  title: string;
  message: string;
}

export const PRO_FEATURES: Feature[] = [
  {
    icon: 'infinite-outline',
    title: 'Unlimited sync',
    description: 'Every chat, tab and note on every device',
  },
  {
    icon: 'flash-outline',
    title: `${MONTHLY_CREDITS.pro} AI credits a month`,
    description: 'Answers, drafts and summaries',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Weekly Safari backup',
    description: 'New tabs saved once a day',
  },
];

export function getHeadline(reason: PaywallReason, { plan, credits }: Account): Headline {
  if (reason === 'credits') {
    return {
      title: plan === 'pro' ? 'Keep asking' : 'Keep asking with Pro',
      message: `You have used this month’s ${MONTHLY_CREDITS[plan]} credits. They reset on ${formatDate(credits.resetsAt)}.`,
    };
  }
  if (reason === 'buyCredits') {
    return {
      title: 'Add AI credits',
      message:
        'An answer or a summary costs 1 credit. Bought credits are used after your monthly ones.',
    };
  }
  if (plan === 'pro') {
    return {
      title: 'You have Pro',
      message: 'Manage or cancel it in your app store’s subscriptions.',
    };
  }
  switch (reason) {
    case 'syncLimit':
      return {
        title: 'Sync everything with Pro',
        message: `The free plan syncs ${FREE_ITEM_LIMIT} items. The rest stay safe on this device until there is room.`,
      };
    case 'weeklyBackup':
      return {
        title: 'Back up your tabs with Pro',
        message: 'Once a day, your new open tabs are added to a session for the week.',
      };
    case 'upgrade':
      return {
        title: 'Do more with Pro',
        message: 'Room for all your research, and more answers.',
      };
  }
}

export function formatPrice(price: number, currency: string): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(price);
}

export function describeProduct({ id, price, currency }: Product): {
  name: string;
  detail: string;
} {
  switch (id) {
    case 'pro_annual':
      return {
        name: 'Pro annual',
        detail: `${formatPrice(price / 12, currency)} a month, billed yearly`,
      };
    case 'pro_monthly':
      return { name: 'Pro monthly', detail: 'Renews monthly. Cancel any time' };
    case 'credits_100':
      return { name: '100 credits', detail: 'One purchase, no expiry' };
  }
}
