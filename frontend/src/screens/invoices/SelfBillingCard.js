import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Button, Card, confirmAction, ListCard, ListRow, Text } from '../../components/ui';
import { BILLED_STATES } from '../../constants/invoices';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useRecordBilling, useSharePacket } from '../../hooks/useInvoices';

/** The steps of billing a draft without factoring it: share its PDF, mark it sent, mark it paid. */
export function SelfBillingCard({ invoice }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { company } = useAccount().carrier;
  const sharePacket = useSharePacket();
  const recordBilling = useRecordBilling(invoice.id);
  const isBusy = sharePacket.isPending || recordBilling.isPending;
  const isPaid = invoice.billingState === 'paid';
  const isSent = BILLED_STATES.includes(invoice.billingState);
  const heading = { title: t('invoices.billing.title'), trailing: t('invoices.billing.noFee') };

  async function confirmMark(action) {
    const isConfirmed = await confirmAction({
      title: t(`invoices.billing.${action}.confirmTitle`),
      message: t(`invoices.billing.${action}.confirmMessage`),
      confirmLabel: t(`invoices.billing.${action}.label`),
    });
    if (isConfirmed) recordBilling.mutate(action);
  }

  const renderMarkRow = (action, icon) => (
    <ListRow
      icon={icon}
      title={t(`invoices.billing.${action}.label`)}
      subtitle={t(`invoices.billing.${action}.hint`)}
      disabled={isBusy}
      onPress={() => confirmMark(action)}
    />
  );
  const undoButton = (
    <Button
      label={t('invoices.billing.undo')}
      variant="text"
      size="small"
      loading={recordBilling.isPending}
      onPress={() => recordBilling.mutate('mark_unpaid')}
    />
  );

  if (!invoice.hasPacket) {
    return (
      <Card {...heading}>
        <Text variant="secondary">{t('invoices.billing.incomplete')}</Text>
      </Card>
    );
  }
  return (
    <ListCard {...heading}>
      {company.addressLine || isPaid ? null : (
        <ListRow
          icon="location-outline"
          tone="warning"
          title={t('invoices.billing.addAddress')}
          subtitle={t('invoices.billing.addAddressHint')}
          onPress={() => navigation.navigate(ROUTES.Company)}
        />
      )}
      <ListRow
        icon="share-outline"
        title={t('invoices.billing.share')}
        subtitle={t('invoices.billing.shareHint')}
        mark={sharePacket.isPending ? <ActivityIndicator size="small" aria-label={t('common.loading')} /> : null}
        disabled={isBusy}
        onPress={() => sharePacket.mutate(invoice)}
      />
      {isSent ? (
        <ListRow icon="checkmark" tone="success" title={t('invoices.billing.sent')} />
      ) : (
        renderMarkRow('mark_sent', 'paper-plane-outline')
      )}
      {isPaid ? (
        <ListRow icon="checkmark" tone="success" title={t('invoices.billing.paid')} action={undoButton} />
      ) : (
        renderMarkRow('mark_paid', 'cash-outline')
      )}
    </ListCard>
  );
}
