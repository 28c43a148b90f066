export const CARRIER_STATUS_BADGES = {
  pending: { labelKey: 'settings.carrierStatus.pending', tone: 'warning' },
  verified: { labelKey: 'settings.carrierStatus.verified', tone: 'success', icon: 'checkmark' },
  suspended: { labelKey: 'settings.carrierStatus.suspended', tone: 'error' },
};

export const BANK_ACCOUNT_STATUS_BADGES = {
  unverified: { labelKey: 'settings.bankStatus.unverified', tone: 'warning' },
  verified: { labelKey: 'settings.bankStatus.verified', tone: 'success', icon: 'checkmark' },
  disabled: { labelKey: 'settings.bankStatus.disabled', tone: 'error' },
};

export const INVITATION_STATUS_BADGES = {
  pending: { labelKey: 'settings.invitationStatus.pending', tone: 'warning' },
  declined: { labelKey: 'settings.invitationStatus.declined', tone: 'error' },
  expired: { labelKey: 'settings.invitationStatus.expired', tone: 'neutral' },
};
