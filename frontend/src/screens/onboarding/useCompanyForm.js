import { useForm } from 'react-hook-form';

import { useAccount } from '../../hooks/useAccount';
import { useSaveCompany } from '../../hooks/useCarrier';
import { applyFieldErrors } from '../../utils/errors';

/** The company form, filled from the carrier if there is one. The EIN lives only in its state. */
export function useCompanyForm({ onSaved } = {}) {
  const { user, carrier } = useAccount();
  const saveCompany = useSaveCompany();
  const form = useForm({
    defaultValues: {
      ownerName: user.name ?? '',
      legalName: carrier?.legalName ?? '',
      mcNumber: carrier?.company.mcNumber ?? '',
      hasNoMcNumber: carrier?.company.mcNumber === null,
      dotNumber: carrier?.company.dotNumber ?? '',
      ein: '',
    },
  });

  const submitForm = form.handleSubmit(({ hasNoMcNumber, mcNumber, ...details }) => {
    saveCompany.mutate(
      { ...details, mcNumber: hasNoMcNumber ? null : mcNumber },
      {
        onSuccess: onSaved,
        onError: (error) => applyFieldErrors(error, form.setError),
      },
    );
  });

  return { form, submitForm, isSaving: saveCompany.isPending, error: saveCompany.error };
}
