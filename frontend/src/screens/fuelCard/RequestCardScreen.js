import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorBanner,
  FormAmountField,
  QueryFallback,
  Screen,
  ScreenHeader,
  showToast,
  Text,
} from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useFuelCards, useRequestCard } from '../../hooks/useFuelCards';
import { applyFieldErrors } from '../../utils/errors';
import { dailyLimitRule, listAvailableAssignees } from '../../utils/fuelCards';
import { formatCents } from '../../utils/money';
import { parseAmount } from '../../utils/typedValues';
import { AssignmentFields } from './components/AssignmentFields';
import { ProductSwitches } from './components/ProductSwitches';

const DEFAULT_VALUES = { truckUnit: '', dailyLimit: formatCents(150_000), allowedProducts: ['diesel', 'def'] };

function RequestForm({ header, assignees, onRequested }) {
  const { t } = useTranslation();
  const requestCard = useRequestCard();
  const [id] = useState(randomUUID);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { ...DEFAULT_VALUES, userId: assignees[0]?.id ?? null },
  });
  const { field: products } = useController({ control, name: 'allowedProducts' });

  function submitRequest({ userId, truckUnit, dailyLimit, allowedProducts }) {
    requestCard.mutate(
      { id, assignment: { userId, truckUnit }, dailyLimitCents: parseAmount(dailyLimit), allowedProducts },
      {
        onSuccess: onRequested,
        onError: (error) => applyFieldErrors(error, setError, { dailyLimitCents: 'dailyLimit' }),
      },
    );
  }

  return (
    <Screen
      header={header}
      offlineMessage={t('fuelCard.request.offline')}
      footer={
        <>
          <ErrorBanner error={requestCard.error} />
          <Button
            label={t('fuelCard.request.submit')}
            loading={requestCard.isPending}
            onPress={handleSubmit(submitRequest)}
          />
        </>
      }
    >
      <Text variant="secondary">{t('fuelCard.request.intro')}</Text>
      <AssignmentFields control={control} assignees={assignees} />
      <FormAmountField
        control={control}
        name="dailyLimit"
        rules={dailyLimitRule}
        label={t('fuelCard.limit.title')}
        hint={t('fuelCard.limit.hint')}
      />
      <ProductSwitches title={t('fuelCard.controls.allowed')} products={products.value} onChange={products.onChange} />
    </Screen>
  );
}

export function RequestCardScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useFuelCards();
  const header = <ScreenHeader title={t('fuelCard.request.title')} />;

  function showRequestedCard(card) {
    showToast(t('fuelCard.request.done'));
    navigation.popTo(ROUTES.FuelCard, { cardId: card.id });
  }

  return query.data ? (
    <RequestForm header={header} assignees={listAvailableAssignees(query.data)} onRequested={showRequestedCard} />
  ) : (
    <Screen header={header}>
      <QueryFallback query={query} />
    </Screen>
  );
}
