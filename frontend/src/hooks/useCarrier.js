import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { getAdapters } from '../adapters/registry';
import * as carrierService from '../services/carrierService';
import { useAccount } from './useAccount';
import { useTopicMutation } from './useTopicMutation';

/** Creates the carrier in the phone's time zone, or corrects a pending one. */
export function useSaveCompany() {
  const { carrier } = useAccount();

  return useTopicMutation('account', (details) =>
    carrier
      ? carrierService.correctCarrier({ ...details, timeZone: carrier.timeZone })
      : carrierService.createCarrier({ ...details, timeZone: getCalendars()[0].timeZone }),
  );
}

export function useSaveContactDetails() {
  return useTopicMutation('account', carrierService.saveContactDetails);
}

export function useRequestBankCode() {
  return useMutation({ mutationFn: carrierService.requestBankCode });
}

/** Opens the hosted bank form. Its variable is the mailed code, which a change of account needs. */
export function useOpenBankForm() {
  return useTopicMutation('account', async (code) => {
    const { url } = await carrierService.createBankFormLink(code);
    await getAdapters().webBrowser.openPage(url);
  });
}

export function useRequestClosure() {
  return useTopicMutation('account', carrierService.requestClosure);
}

export function useCancelClosureRequest() {
  return useTopicMutation('account', carrierService.cancelClosureRequest);
}
