import { useTranslation } from 'react-i18next';

import { ListSkeleton, Logo, QueryState, Screen, TabHeader } from '../../components/ui';
import { useAccount } from '../../hooks/useAccount';
import { useFunding } from '../../hooks/useInvoices';
import { useReadyDrafts } from '../../hooks/useInvoiceSubmission';
import { DriverFunding } from './DriverFunding';
import { OwnerFunding } from './OwnerFunding';

export function FundingScreen() {
  const { t } = useTranslation();
  const { user, carrier, isOwner, refetch: refetchAccount } = useAccount();
  const fundingQuery = useFunding();
  const draftsQuery = useReadyDrafts({ enabled: isOwner }).query;
  const subtitle = isOwner ? carrier.legalName : t('funding.driverSubtitle', { name: user.name ?? carrier.legalName });

  return (
    <Screen
      header={<TabHeader title={t('funding.title')} subtitle={subtitle} leading={<Logo />} />}
      onRefresh={() => Promise.all([fundingQuery.refetch(), refetchAccount(), isOwner && draftsQuery.refetch()])}
    >
      <QueryState query={fundingQuery} skeleton={<ListSkeleton showHero />}>
        {(funding) =>
          funding.role === 'owner' ? <OwnerFunding funding={funding} /> : <DriverFunding funding={funding} />
        }
      </QueryState>
    </Screen>
  );
}
