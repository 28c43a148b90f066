import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import { DeleteDraftButton } from '../../components/DeleteDraftButton';
import { Button, LinkButton, Screen, ScreenHeader } from '../../components/ui';
import { ROUTES } from '../../constants/routes';
import { useDraft, useDraftChecks } from '../../hooks/useDraft';
import { useDeleteDraft } from '../../hooks/useDraftSync';
import { applyChanges, getAmountCents } from '../../utils/draftValues';
import { DraftFields } from './DraftFields';
import { DraftGate } from './DraftGate';
import { FeePreview } from './FeePreview';
import { FormNotices } from './FormNotices';
import { leaveInvoiceFlow } from './leaveInvoiceFlow';
import { PapersSection } from './PapersSection';
import { detachDocument, useAttachDocument, useInitialDocument } from './useAttachDocument';
import { useFilledValues } from './useFilledValues';
import { useKeepDraft } from './useKeepDraft';

/** Without these fixed there is no invoice to bill either way. The other blockers only stop factoring. */
const INCOMPLETE_CODES = [
  'debtor_required',
  'amount_required',
  'amount_invalid',
  'number_required',
  'number_taken',
  'load_ref_invalid',
];

function InvoiceForm({ draft, title, params }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollRef = useRef(null);
  const [hasTriedToContinue, setHasTriedToContinue] = useState(false);
  const keepDraft = useKeepDraft(draft);
  const deletion = useDeleteDraft();
  const { values, documents, suggestions, isReading, isAwaitingValues } = useFilledValues(draft, {
    ...params,
    isDeleting: deletion.isPending || deletion.isSuccess,
  });
  const { debtor, blockers } = useDraftChecks({ values, documents, invoice: draft.invoice });
  const attachDocument = useAttachDocument(values, draft.saveValues);
  useInitialDocument(params.documentId, draft.values, draft.saveValues);
  const amountCents = getAmountCents(values);

  function continueToChoice() {
    Keyboard.dismiss();
    if (blockers.some(({ code }) => INCOMPLETE_CODES.includes(code))) {
      setHasTriedToContinue(true);
      getAdapters().haptics.notifyError();
      scrollRef.current?.scrollTo({ y: 0 });
    } else {
      draft.saveValues({ ...values, debtor });
      navigation.navigate(ROUTES.InvoiceChoice, { invoiceId: draft.id }, { pop: true });
    }
  }

  return (
    <Screen
      scrollRef={scrollRef}
      offlineMessage={t('invoiceForm.offlineForm')}
      header={
        <ScreenHeader
          backButton="close"
          title={title}
          subtitle={t(draft.isSaved ? 'invoiceForm.stepOneSaved' : 'invoiceForm.stepOne')}
          actions={<LinkButton label={t('invoiceForm.saveDraft')} onPress={() => keepDraft({ ...values, debtor })} />}
        />
      }
      footer={
        <>
          {amountCents ? <FeePreview amountCents={amountCents} /> : null}
          <Button label={t('common.continue')} loading={isAwaitingValues} onPress={continueToChoice} />
        </>
      }
    >
      <FormNotices draft={draft} values={values} isReading={isReading} />
      <DraftFields
        values={values}
        debtor={debtor}
        suggestions={suggestions}
        blockers={blockers}
        showsErrors={hasTriedToContinue || params.showsErrors}
        onChange={(changes) => draft.saveValues(applyChanges({ ...values, debtor }, changes))}
      />
      <PapersSection
        documents={documents}
        charges={values.charges}
        rejectedDocumentId={draft.invoice?.rejectDocumentId}
        onAttach={attachDocument}
        onDetach={(document) => draft.saveValues(detachDocument(values, document))}
      />
      {draft.isSaved ? (
        <DeleteDraftButton
          invoiceId={draft.id}
          deletion={deletion}
          onDeleted={() => leaveInvoiceFlow(navigation, draft.id)}
        />
      ) : null}
    </Screen>
  );
}

/** Step 1: a new invoice, or an existing draft. Every change is saved as it is made. */
export function InvoiceFormScreen({ route: { params = {} } }) {
  const { t } = useTranslation();
  const [newId] = useState(() => randomUUID());
  const invoiceId = params.invoiceId ?? params.readyLoad?.draftId ?? newId;
  const isNew = invoiceId === newId;
  const draft = useDraft(invoiceId, { isNew });
  const editTitleKey = draft.invoice?.rejectReason ? 'invoiceForm.fixTitle' : 'invoiceForm.editTitle';
  const title = t(isNew ? 'invoiceForm.newTitle' : editTitleKey);

  return (
    <DraftGate draft={draft} title={title} backButton="close">
      <InvoiceForm key={invoiceId} draft={draft} title={title} params={params} />
    </DraftGate>
  );
}
