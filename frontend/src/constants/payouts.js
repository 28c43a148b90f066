import { ROUTES } from './routes';

/** By the result of `getPayoutState`. */
export const PAYOUT_STATES = {
  pending: { tone: 'info', icon: 'time-outline' },
  held: { tone: 'warning', icon: 'pause-outline' },
  inTransit: { tone: 'info', icon: 'paper-plane-outline' },
  paid: { tone: 'success', icon: 'arrow-down-outline' },
  offset: { tone: 'success', icon: 'swap-horizontal-outline' },
  returned: { tone: 'error', icon: 'return-down-back-outline' },
  duplicate: { tone: 'warning', icon: 'copy-outline' },
  replaced: { tone: 'neutral', icon: 'return-down-back-outline' },
  cancelled: { tone: 'neutral', icon: 'close-outline' },
};

/** What the owner can do about a held or returned payout, by the result of `getPayoutBlocker`. */
export const BLOCKER_ACTIONS = {
  account_disabled: { labelKey: 'payouts.actions.addAccount', icon: 'business-outline', route: ROUTES.BankAccount },
  account_missing: { labelKey: 'payouts.actions.addAccount', icon: 'business-outline', route: ROUTES.BankAccount },
  carrier_suspended: { labelKey: 'payouts.actions.messageUs', icon: 'chatbubble-outline', route: ROUTES.Support },
  duplicate: { labelKey: 'payouts.actions.messageUs', icon: 'chatbubble-outline', route: ROUTES.Support },
  bank_refused: { labelKey: 'payouts.actions.messageUs', icon: 'chatbubble-outline', route: ROUTES.Support },
};
