import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  BlockSkeleton,
  Button,
  CardSegment,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  SearchField,
  SectionHeader,
  Text,
} from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { useCreditCheck, useCreditCheckHistory } from '../../hooks/useDebtors';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { CreditCheckIntro } from './CreditCheckIntro';
import { CreditCheckRow } from './CreditCheckRow';
import { CreditResultCard } from './CreditResultCard';
import { CreditSearchResults } from './CreditSearchResults';

function CheckOutcome({ mutation }) {
  const { t } = useTranslation();

  if (mutation.isPending) return <BlockSkeleton heights={[340]} label={t('debtors.check.running')} />;
  if (mutation.isError) {
    return (
      <EmptyState
        icon="shield-outline"
        tone="error"
        title={t('debtors.check.failedTitle')}
        message={getErrorMessage(mutation.error)}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          variant: 'secondary',
          onPress: () => mutation.mutate(mutation.variables),
        }}
      />
    );
  }
  return <CreditResultCard check={mutation.data} />;
}

export function CreditCheckScreen({ route }) {
  const { t } = useTranslation();
  const { formatDateTime } = useDates();
  const listRef = useRef(null);
  const [searchText, setSearchText] = useState('');
  const [pastCheck, setPastCheck] = useState(null);
  const historyQuery = useCreditCheckHistory();
  const creditCheck = useCreditCheck();
  const { mutate: checkDebtor } = creditCheck;
  const linkedDebtorId = route.params?.debtorId;
  const isSearching = searchText.trim() !== '' && creditCheck.isIdle && !pastCheck;

  useEffect(() => {
    if (linkedDebtorId) checkDebtor(linkedDebtorId);
  }, [linkedDebtorId, checkDebtor]);

  function changeSearchText(text) {
    setSearchText(text);
    setPastCheck(null);
    creditCheck.reset();
  }

  function runCheck(debtorId) {
    Keyboard.dismiss();
    setPastCheck(null);
    checkDebtor(debtorId);
  }

  function showPastCheck(check) {
    setPastCheck(check);
    creditCheck.reset();
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderCheck({ item, index }) {
    return (
      <>
        {index === 0 ? (
          <CardSegment isFirst>
            <SectionHeader title={t('debtors.check.history')} style={styles.historyHeading} />
          </CardSegment>
        ) : null}
        <CardSegment isLast={index === historyQuery.data.length - 1} hasDivider={index > 0}>
          <CreditCheckRow check={item} onPress={() => showPastCheck(item)} />
        </CardSegment>
      </>
    );
  }

  const pastResult = pastCheck && (
    <CreditResultCard check={pastCheck}>
      <Text variant="secondary">{t('debtors.check.asOf', { time: formatDateTime(pastCheck.createdAt) })}</Text>
      <Button
        label={t('debtors.check.again')}
        icon="refresh"
        variant="secondary"
        size="small"
        onPress={() => runCheck(pastCheck.debtorId)}
      />
    </CreditResultCard>
  );
  const result = creditCheck.isIdle ? pastResult : <CheckOutcome mutation={creditCheck} />;

  return (
    <Screen
      scroll={isSearching}
      offlineMessage={t('debtors.check.offline')}
      header={<ScreenHeader title={t('debtors.check.title')} subtitle={t('debtors.check.subtitle')} />}
      toolbar={
        <SearchField
          label={t('debtors.search.label')}
          placeholder={t('debtors.search.placeholder')}
          value={searchText}
          onChangeText={changeSearchText}
        />
      }
    >
      {isSearching ? (
        <CreditSearchResults searchText={searchText} onCheck={runCheck} />
      ) : (
        <PagedList
          ref={listRef}
          query={historyQuery}
          header={result}
          renderItem={renderCheck}
          empty={result ? null : <CreditCheckIntro />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  historyHeading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: 2 },
});
