import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DeleteDraftButton } from '../../components/DeleteDraftButton';
import { FeeTable } from '../../components/FeeTable';
import { PayoutRow } from '../../components/PayoutRow';
import { Banner, KeyValueTable, ListCard } from '../../components/ui';
import { UnsyncedDraftsCard } from '../../components/UnsyncedDraftsCard';
import { useDeleteDraft } from '../../hooks/useDraftSync';
import { getSignedCents } from '../../utils/draftValues';
import { formatCents } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { AmountCard } from './AmountCard';
import { DraftNotices } from './DraftNotices';
import { PapersCard } from './PapersCard';
import { PayoutHero } from './PayoutHero';
import { PendingHero } from './PendingHero';
import { RejectionCard } from './RejectionCard';
import { ResubmitOffer } from './ResubmitOffer';
import { SelfBillingCard } from './SelfBillingCard';
import { ShortfallNotice } from './ShortfallNotice';
import { Timeline } from './Timeline';
import { useIsSelfBilling } from './useIsSelfBilling';

function ChargesTable({ invoice: { charges } }) {
  const { t } = useTranslation();
  if (charges.length === 0) return null;

  const rows = charges.map((charge) => ({
    label: joinParts(t(`invoiceForm.chargeKinds.${charge.kind}`), charge.description),
    value: formatCents(getSignedCents(charge)),
  }));
  return <KeyValueTable title={t('invoices.detail.charges')} rows={rows} />;
}

function DraftInvoice({ invoice }) {
  const navigation = useNavigation();
  const deletion = useDeleteDraft();
  const isSelfBilling = useIsSelfBilling(invoice);

  return (
    <>
      <UnsyncedDraftsCard invoiceId={invoice.id} />
      <AmountCard invoice={invoice} />
      <RejectionCard invoice={invoice} />
      {isSelfBilling ? null : <DraftNotices invoice={invoice} />}
      <SelfBillingCard invoice={invoice} />
      {isSelfBilling ? <DraftNotices invoice={invoice} /> : null}
      <ChargesTable invoice={invoice} />
      <PapersCard invoice={invoice} />
      <Timeline invoice={invoice} />
      <DeleteDraftButton invoiceId={invoice.id} deletion={deletion} onDeleted={() => navigation.goBack()} />
    </>
  );
}

/** A rejected or withdrawn invoice, which costs nothing. */
function StoppedInvoice({ invoice }) {
  return (
    <>
      <AmountCard invoice={invoice} />
      <RejectionCard invoice={invoice} />
      <ResubmitOffer invoice={invoice} />
      <PapersCard invoice={invoice} />
      <ChargesTable invoice={invoice} />
      <Timeline invoice={invoice} />
    </>
  );
}

function FactoredInvoice({ invoice }) {
  const { t } = useTranslation();
  const { payouts, fees, fundedAt, paysFuelBalance, shortfallCents } = invoice;
  const isApproved = payouts.length > 0;

  return (
    <>
      {isApproved ? <PayoutHero invoice={invoice} /> : <PendingHero invoice={invoice} />}
      {shortfallCents > 0 ? <ShortfallNotice invoice={invoice} /> : null}
      <Timeline invoice={invoice} />
      <FeeTable fees={fees} advanceLabel={fundedAt ? t('invoices.detail.advancePaid') : undefined} />
      {paysFuelBalance && !isApproved ? (
        <Banner icon="card-outline">{t('invoices.detail.fuelDeduction')}</Banner>
      ) : null}
      <PapersCard invoice={invoice} />
      {isApproved ? (
        <ListCard title={t('invoices.detail.payouts')}>
          {payouts.map((payout) => (
            <PayoutRow key={payout.id} payout={payout} />
          ))}
        </ListCard>
      ) : null}
      <ChargesTable invoice={invoice} />
    </>
  );
}

const LAYOUTS_BY_STATUS = { draft: DraftInvoice, rejected: StoppedInvoice, withdrawn: StoppedInvoice };

export function OwnerInvoice({ invoice }) {
  const Layout = LAYOUTS_BY_STATUS[invoice.status] ?? FactoredInvoice;
  return <Layout invoice={invoice} />;
}
