import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import * as accountService from '../services/accountService';
import { signOutEverywhere } from '../services/authService';
import { deleteUnsentData } from '../services/phoneData';
import { endSession } from '../stores/sessionStore';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useTopicMutation } from './useTopicMutation';

export function useUpdateProfile() {
  return useTopicMutation('account', accountService.updateProfile);
}

export function useSignOutEverywhere() {
  return useMutation({ mutationFn: signOutEverywhere, onSuccess: () => endSession() });
}

export function useDeleteAccount() {
  const userId = useAccount().user.id;
  return useMutation({
    mutationFn: accountService.deleteAccount,
    onSuccess: () => Promise.all([deleteUnsentData(userId), endSession()]),
  });
}

/**
 * Makes the user's mail follow the app's language. It does not react to a change on the server,
 * or two phones in different languages would overwrite each other without end.
 */
export function useMailLanguageSync() {
  const { language } = useTranslation().i18n;
  const { user } = useAccount();
  const { mutate: updateProfile } = useUpdateProfile();
  const isOnline = useIsOnline();
  const saveLanguage = useEffectEvent((newLanguage) => {
    if (user.language !== newLanguage) updateProfile({ language: newLanguage });
  });

  useEffect(() => {
    if (isOnline) saveLanguage(language);
  }, [language, isOnline]);
}
