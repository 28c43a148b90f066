import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { InvoiceRow } from '../../components/InvoiceRow';
import { Button, ListCard, ListRow, ListSkeleton, QueryState, Sheet } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useInvoiceList } from '../../hooks/useInvoices';

function DraftList({ onSelect }) {
  const { t } = useTranslation();
  const query = useInvoiceList({ status: 'draft' });

  return (
    <QueryState query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {(drafts) =>
        drafts.length === 0 ? null : (
          <ListCard title={t('documents.attach.drafts')}>
            {drafts.map((draft) => (
              <InvoiceRow key={draft.id} invoice={draft} onPress={() => onSelect(draft.id)} />
            ))}
            {query.hasNextPage ? (
              <Button
                label={t('common.loadMore')}
                variant="text"
                loading={query.isFetchingNextPage}
                onPress={() => query.fetchNextPage()}
              />
            ) : null}
          </ListCard>
        )
      }
    </QueryState>
  );
}

/** Opens a new or existing draft with the document. The form saves it, so this works offline too. */
export function AttachSheet({ documentId, visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openDraft(invoiceId) {
    onClose();
    navigation.navigate(ROUTES.InvoiceForm, { invoiceId, documentId });
  }

  return (
    <Sheet visible={visible} onClose={onClose} title={t('documents.attach.title')}>
      <ListCard>
        <ListRow
          icon="add"
          title={t('documents.attach.newInvoice')}
          subtitle={t('documents.attach.newInvoiceHint')}
          onPress={() => openDraft()}
        />
      </ListCard>
      <DraftList onSelect={openDraft} />
    </Sheet>
  );
}
