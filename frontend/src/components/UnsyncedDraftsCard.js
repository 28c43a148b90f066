import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../constants/routes';
import { useUnsyncedEdits } from '../hooks/useDraftSync';
import { getAmountCents } from '../utils/draftValues';
import { formatCents } from '../utils/money';
import { Badge, ListCard, ListRow, Text } from './ui';

/** The drafts whose latest edit is only on this phone, or just `invoiceId`. It renders nothing when there are none. */
export function UnsyncedDraftsCard({ invoiceId, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const edits = useUnsyncedEdits().filter(({ id }) => !invoiceId || id === invoiceId);
  if (edits.length === 0) return null;

  return (
    <ListCard title={t('invoiceForm.unsynced.title')} style={style}>
      {edits.map(({ id, values, refusal }) => {
        const amountCents = getAmountCents(values);
        return (
          <ListRow
            key={id}
            icon={refusal ? 'swap-horizontal-outline' : 'phone-portrait-outline'}
            tone={refusal ? 'error' : 'warning'}
            title={values.debtor?.name ?? t('invoices.noBroker')}
            subtitle={<Text variant="mono">{values.number || values.loadRef}</Text>}
            value={amountCents === null ? undefined : formatCents(amountCents)}
            trailing={
              <Badge
                tone={refusal ? 'error' : 'warning'}
                label={t(refusal ? 'invoiceForm.unsynced.refused' : 'invoiceForm.unsynced.waiting')}
              />
            }
            showChevron={false}
            onPress={() => navigation.navigate(ROUTES.InvoiceForm, { invoiceId: id })}
          />
        );
      })}
    </ListCard>
  );
}
