import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentSourceSheet } from '../components/documents';
import { Button, ListSkeleton, Logo, QueryFallback, Screen, TabHeader } from '../components/ui';
import { useAccountQuery } from '../hooks/useAccount';
import { useSignOut } from '../hooks/useAuth';
import { useRecentDebtors } from '../hooks/useDebtors';
import { useBackgroundDraftSync } from '../hooks/useDraftSync';
import { useNextNumber } from '../hooks/useInvoiceSubmission';
import { useLoadChoices } from '../hooks/useDocuments';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOpenBalances } from '../hooks/usePayouts';
import { useSupportOutboxSender } from '../hooks/useSupportOutbox';
import { useUploadRunner } from '../hooks/useUploadRunner';
import { useMailLanguageSync } from '../hooks/useProfile';
import { AppNavigator } from './AppNavigator';

/** Work that runs for as long as a user is signed in, whichever screen is open. */
function SessionTasks() {
  useLiveUpdates();
  useUploadRunner();
  useMailLanguageSync();
  useSupportOutboxSender();
  // Keeps the carrier's loads cached, so that a scan can be tagged at a dock with no signal.
  useLoadChoices();
  return null;
}

/** Syncs drafts, and keeps cached what a new invoice needs when the signal is gone. */
function OwnerSessionTasks() {
  useBackgroundDraftSync();
  useNextNumber();
  useRecentDebtors();
  useOpenBalances();
  return null;
}

function AccountFallback({ query }) {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <Screen header={<TabHeader leading={<Logo />} title={t('common.appName')} />}>
      <QueryFallback query={query} skeleton={<ListSkeleton showHero />} />
      {query.isError ? <Button label={t('common.signOut')} variant="text" onPress={() => signOut.mutate()} /> : null}
    </Screen>
  );
}

/** Shows the signed-in screens once the account is known, from the cache or the server. */
export function SignedInRoot() {
  const accountQuery = useAccountQuery();
  if (!accountQuery.data) return <AccountFallback query={accountQuery} />;

  return (
    <View style={styles.root}>
      <SessionTasks />
      {accountQuery.data.carrier?.company ? <OwnerSessionTasks /> : null}
      <AppNavigator account={accountQuery.data} />
      <DocumentSourceSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
