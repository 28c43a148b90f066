import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BLOCKERS } from '../constants/drafts';
import { ROUTES } from '../constants/routes';
import { spacing, useTheme } from '../theme';
import { getCodeMessage } from '../utils/errors';
import { Column, FirstLine, Icon, LinkButton, ListCard, Row, Text } from './ui';

export function getBlockerMessage(blocker) {
  return getCodeMessage(blocker.code, 'request_failed', blocker);
}

/**
 * Every reason that a draft cannot be submitted, each with the way to fix it.
 *
 * @param {(type: string) => void} [props.onAddDocument] Without it, a missing paper opens the form.
 * @param {boolean} [props.isRefused] The user has just tried to submit.
 */
export function BlockerList({ invoiceId, blockers, onAddDocument, isRefused = false }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  if (blockers.length === 0) return null;

  const openForm = () => navigation.navigate(ROUTES.InvoiceForm, { invoiceId, showsErrors: true }, { pop: true });
  const fixes = {
    edit: openForm,
    addDocument: ({ code }) => (onAddDocument ?? openForm)(BLOCKERS[code].documentType),
    openInvoice: (blocker) => navigation.push(ROUTES.InvoiceDetail, { invoiceId: blocker.invoiceId ?? invoiceId }),
    seeVerification: () => navigation.navigate(ROUTES.Verification),
    messageSupport: () => navigation.navigate(ROUTES.Support),
  };

  return (
    <ListCard
      title={t(isRefused ? 'invoiceForm.blockers.refusedTitle' : 'invoiceForm.blockers.title')}
      role={isRefused ? 'alert' : undefined}
      dividerInset={48}
      style={{ borderColor: isRefused ? colors.errorDot : colors.warningDot }}
    >
      {blockers.map((blocker) => {
        const fix = BLOCKERS[blocker.code]?.fix;
        return (
          <Row key={blocker.code} align="flex-start" style={styles.row}>
            <FirstLine>
              <Icon
                name={fix ? 'alert-circle-outline' : 'time-outline'}
                size={20}
                color={isRefused ? 'error' : 'warning'}
              />
            </FirstLine>
            <Column fill gap="sm" align="flex-start">
              <Text variant="secondary" color="text">
                {getBlockerMessage(blocker)}
              </Text>
              {fix ? (
                <LinkButton label={t(`invoiceForm.fixes.${blocker.code}`)} onPress={() => fixes[fix](blocker)} />
              ) : null}
            </Column>
          </Row>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 14 },
});
