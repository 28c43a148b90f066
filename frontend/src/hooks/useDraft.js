import { findEdit, isUnsynced, putEdit, updateEdit } from '../stores/draftStore';
import { listBlockers } from '../utils/draftBlockers';
import { buildDraftFields, convertInvoiceToValues, createEmptyValues } from '../utils/draftValues';
import { useAccount } from './useAccount';
import { useDates } from './useDates';
import { useDebtor } from './useDebtors';
import { useDocumentsById } from './useDocuments';
import { useDraftEdits } from './useDraftSync';
import { useInvoice } from './useInvoices';

/** A synced edit gives way to a newer version from the server. */
function isEditCurrent(edit, invoice) {
  return Boolean(edit) && (!invoice || isUnsynced(edit) || invoice.version <= edit.baseVersion);
}

/**
 * A draft as this phone sees it: its own edit if it has one, and otherwise the server's copy.
 * `values` is undefined while the server's copy is needed and has not loaded.
 *
 * @param {boolean} [options.isNew] The id was just created, so the server does not know it.
 */
export function useDraft(id, { isNew = false } = {}) {
  const userId = useAccount().user.id;
  const { today } = useDates();
  const storedEdit = useDraftEdits().find((edit) => edit.id === id);
  const query = useInvoice(id, { enabled: storedEdit ? storedEdit.baseVersion !== null : !isNew });
  const invoice = query.data;
  const edit = isEditCurrent(storedEdit, invoice) ? storedEdit : undefined;
  const hasUnsyncedEdit = Boolean(edit) && isUnsynced(edit);
  const isDeleted = query.error?.status === 404 && !hasUnsyncedEdit;
  const initialValues = invoice ? convertInvoiceToValues(invoice) : isNew && createEmptyValues(today);

  function saveValues(values) {
    const currentEdit = findEdit(id);
    if (isEditCurrent(currentEdit, invoice)) {
      // New content may cure a refusal of the content, but not a conflict.
      return updateEdit(id, { values, refusal: currentEdit.refusal?.status === 409 ? currentEdit.refusal : null });
    }
    return putEdit({
      id,
      userId,
      values,
      baseVersion: invoice?.version ?? null,
      savedFields: invoice ? buildDraftFields(initialValues) : null,
      unconfirmedFields: null,
      refusal: null,
    });
  }

  return {
    id,
    query,
    invoice,
    values: (!isDeleted && (edit?.values ?? initialValues)) || undefined,
    isSaved: Boolean(edit || invoice),
    hasEdit: Boolean(edit),
    hasUnsyncedEdit,
    /** True once the invoice is past being a draft, unless an edit of it still has to be resolved. */
    isClosed: Boolean(invoice) && invoice.status !== 'draft' && !hasUnsyncedEdit,
    refusal: edit?.refusal ?? null,
    saveValues,
  };
}

/** The documents of `documentIds`. `knownDocuments` stand in for those that have not loaded. */
export function useDraftDocuments(documentIds, knownDocuments) {
  const documents = [...useDocumentsById(documentIds), ...knownDocuments];
  return documentIds.map((id) => documents.find((document) => document.id === id)).filter(Boolean);
}

/** The draft's debtor as it stands now, and everything that blocks its submission. */
export function useDraftChecks({ values, documents, invoice }) {
  const { carrier } = useAccount();
  const { today } = useDates();
  const debtor = useDebtor(values.debtor?.id).data ?? values.debtor;
  const blockers = listBlockers({
    values: { ...values, debtor },
    documents,
    invoice,
    carrierStatus: carrier.status,
    today,
  });

  return { debtor, blockers };
}
