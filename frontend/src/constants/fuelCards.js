export const CARD_STATUS_BADGES = {
  requested: { tone: 'info' },
  active: { tone: 'success' },
  locked: { tone: 'warning', icon: 'lock-closed-outline' },
  closed: { tone: 'neutral' },
};

export const TRANSACTION_STYLES = {
  settled: { tone: 'info', icon: 'water-outline' },
  pending: { tone: 'warning', icon: 'time-outline' },
  declined: { tone: 'error', icon: 'close-circle-outline' },
  voided: { tone: 'neutral', icon: 'remove-circle-outline' },
  expired: { tone: 'neutral', icon: 'remove-circle-outline' },
  refund: { tone: 'success', icon: 'arrow-undo-outline' },
};

export const PRODUCT_ICONS = {
  diesel: 'water-outline',
  def: 'flask-outline',
  reefer: 'snow-outline',
  other: 'basket-outline',
};

export const DAILY_LIMIT_RANGE_CENTS = { min: 100, max: 1_000_000 };
export const MAX_TRUCK_UNIT_LENGTH = 20;
