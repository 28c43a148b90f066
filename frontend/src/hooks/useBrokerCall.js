import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '../adapters/registry';
import { showErrorToast } from '../components/ui';
import { requestBrokerCall } from '../services/loadService';

/** Calls a load's broker through support: files the relay request, then dials the support line. */
export function useBrokerCall() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function dialSupport(phone) {
    getAdapters()
      .linking.dialNumber(phone)
      .catch(() => showErrorToast(t('loads.call.dialFailed', { phone })));
  }

  const request = useMutation({
    mutationFn: (load) => requestBrokerCall(load.id),
    onSuccess(call) {
      setIsSheetVisible(true);
      dialSupport(call.supportPhone);
      queryClient.invalidateQueries({ queryKey: ['support'] });
    },
    onError: (error) => showErrorToast(error),
  });

  return {
    /** The load of the latest request. */
    load: request.variables,
    /** `{ reference, supportPhone }`, once the request is filed. */
    call: request.data,
    isPending: request.isPending,
    isSheetVisible,
    callBroker: (load) => request.isPending || request.mutate(load),
    dialAgain: () => dialSupport(request.data.supportPhone),
    closeSheet: () => setIsSheetVisible(false),
  };
}
