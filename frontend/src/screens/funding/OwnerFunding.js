import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FuelSavingsTile } from '../../components/FuelSavingsTile';
import { PayoutNotice } from '../../components/PayoutNotice';
import { Banner, Button, Row } from '../../components/ui';
import { UnsyncedDraftsCard } from '../../components/UnsyncedDraftsCard';
import { ROUTES } from '../../constants/routes';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { FirstInvoiceGuide } from './FirstInvoiceGuide';
import { FundingHero } from './FundingHero';
import { OwnerTasks } from './OwnerTasks';
import { RecentInvoices } from './RecentInvoices';

const CARRIER_NOTICES = {
  pending: { tone: 'warning', icon: 'hourglass-outline', route: ROUTES.Verification },
  suspended: { tone: 'error', icon: 'lock-closed-outline', route: ROUTES.Support },
};

function CarrierNotice({ status }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone, icon, route } = CARRIER_NOTICES[status];

  return (
    <Banner
      tone={tone}
      icon={icon}
      title={t(`funding.carrier.${status}.title`)}
      action={{ label: t(`funding.carrier.${status}.action`), onPress: () => navigation.navigate(route) }}
    >
      {t(`funding.carrier.${status}.message`)}
    </Banner>
  );
}

export function OwnerFunding({ funding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useAccount().carrier;
  const hasInvoices = funding.recentInvoices.length > 0;
  const newInvoiceAction = {
    label: t('invoices.newInvoice'),
    icon: 'add',
    onPress: () => navigation.navigate(ROUTES.InvoiceForm),
  };

  return (
    <>
      <FundingHero funding={funding} />
      {status === 'verified' ? <PayoutNotice summary={funding} /> : <CarrierNotice status={status} />}
      {hasInvoices ? (
        <Row align="stretch" wrap style={styles.shortcuts}>
          <Button {...newInvoiceAction} style={styles.newInvoice} />
          <FuelSavingsTile />
        </Row>
      ) : null}
      <UnsyncedDraftsCard />
      <OwnerTasks funding={funding} />
      {hasInvoices ? (
        <RecentInvoices title={t('funding.recentInvoices')} invoices={funding.recentInvoices} />
      ) : (
        <FirstInvoiceGuide action={newInvoiceAction} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shortcuts: { rowGap: spacing.md },
  newInvoice: { flexGrow: 1, minWidth: 160 },
});
