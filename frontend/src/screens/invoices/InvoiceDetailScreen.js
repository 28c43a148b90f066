import { useTranslation } from 'react-i18next';

import { IconButton, ListSkeleton, QueryState, Screen, ScreenHeader } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { useInvoice, useSharePacket } from '../../hooks/useInvoices';
import { getShortNumber } from '../../utils/invoices';
import { DriverInvoice } from './DriverInvoice';
import { hasActions, InvoiceActions } from './InvoiceActions';
import { OwnerInvoice } from './OwnerInvoice';

function SharePacketButton({ invoice }) {
  const { t } = useTranslation();
  const sharePacket = useSharePacket();

  return (
    <IconButton
      icon="share-outline"
      label={t('invoices.detail.sharePacket')}
      disabled={sharePacket.isPending}
      onPress={() => sharePacket.mutate(invoice)}
    />
  );
}

export function InvoiceDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { isOwner } = useAccount();
  const { invoiceId } = route.params;
  const invoiceQuery = useInvoice(invoiceId);
  const invoice = invoiceQuery.error?.status === 404 ? undefined : invoiceQuery.data;

  const title = invoice?.number
    ? t('invoices.detail.title', { number: getShortNumber(invoice.number) })
    : t('invoices.detail.untitled');
  const actions = invoice && (
    <>
      {invoice.hasPacket && invoice.status !== 'draft' ? <SharePacketButton invoice={invoice} /> : null}
      <IconButton
        icon="chatbubble-ellipses-outline"
        label={t('invoices.detail.askSupport')}
        onPress={() => navigation.navigate(ROUTES.Support, { invoiceId })}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={invoice?.debtorName} actions={actions} />}
      footer={isOwner && invoice && hasActions(invoice) ? <InvoiceActions invoice={invoice} /> : null}
      onRefresh={invoiceQuery.refetch}
    >
      <QueryState query={invoiceQuery} skeleton={<ListSkeleton showHero rowCount={4} />}>
        {(data) => (isOwner ? <OwnerInvoice invoice={data} /> : <DriverInvoice invoice={data} />)}
      </QueryState>
    </Screen>
  );
}
