import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DebtorRegistration, GradeBadge } from '../../components/debtors';
import { Banner, Button, Card, Column, Divider, Row, Stat, StatRow, Text } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useNow } from '../../hooks/useNow';
import { formatAge } from '../../utils/dates';
import { GradeScale } from './GradeScale';

const capitalize = (text) => text[0].toUpperCase() + text.slice(1);

function getBasisKey({ gradeBasis, paidInvoiceCount }) {
  if (gradeBasis === 'payment_history') return 'paymentHistory';
  return paidInvoiceCount > 0 ? 'creditFileAndHistory' : 'creditFile';
}

function GradeDetails({ check }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const daysToPay =
    check.avgDaysToPay === null ? t('debtors.result.notReported') : t('debtors.days', { count: check.avgDaysToPay });

  return (
    <>
      <GradeScale grade={check.grade} />
      <Divider />
      <StatRow>
        <Stat label={t('debtors.result.daysToPay')} value={daysToPay} />
        <Stat label={t('debtors.result.checked')} value={capitalize(formatAge(check.checkedAt, nowMs, t))} />
      </StatRow>
      <Text variant="secondary">
        {t(`debtors.result.basis.${getBasisKey(check)}`, { invoiceCount: check.paidInvoiceCount })}
      </Text>
    </>
  );
}

function UnknownGradeNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <Row align="flex-start">
        <GradeBadge grade="unknown" size={56} />
        <Column fill gap="xs">
          <Text variant="bodyStrong">{t('debtors.notEnoughData')}</Text>
          <Text variant="secondary">{t('debtors.result.reviewRequested')}</Text>
        </Column>
      </Row>
      <Button
        label={t('debtors.result.openSupport')}
        icon="chatbubble-ellipses-outline"
        variant="tonal"
        size="small"
        onPress={() => navigation.navigate(ROUTES.Support)}
      />
    </>
  );
}

export function CreditResultCard({ check, children }) {
  const { t } = useTranslation();

  return (
    <Card aria-live="polite">
      <Column>
        <Text variant="title" role="heading">
          {check.debtorName}
        </Text>
        <Text variant="secondary">
          <DebtorRegistration debtor={check} />
        </Text>
      </Column>
      {check.grade === 'unknown' ? <UnknownGradeNotice /> : <GradeDetails check={check} />}
      {check.approved ? (
        <Banner tone="success" icon="shield-checkmark-outline" title={t('debtors.result.approved')} />
      ) : (
        <Banner
          tone={check.grade === 'unknown' ? 'warning' : 'error'}
          icon="shield-outline"
          title={t('debtors.result.notApproved')}
        >
          {t('debtors.result.notApprovedAdvice')}
        </Banner>
      )}
      {children}
    </Card>
  );
}
