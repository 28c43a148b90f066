import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '../../adapters/registry';
import { BlockerList } from '../../components/BlockerList';
import { GradeBadge } from '../../components/debtors';
import {
  Banner,
  Button,
  Column,
  RichText,
  Row,
  Screen,
  ScreenHeader,
  showErrorToast,
  showToast,
  Text,
} from '../../components/ui';
import { useDates } from '../../hooks/useDates';
import { useDraft, useDraftChecks, useDraftDocuments } from '../../hooks/useDraft';
import { useSaveDraftNow, useSubmitDraft } from '../../hooks/useInvoiceSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import { sizes } from '../../theme';
import { getLastSubmitDate } from '../../utils/draftBlockers';
import { getAmountCents } from '../../utils/draftValues';
import { calculateFees } from '../../utils/money';
import { joinParts } from '../../utils/text';
import { ChoiceOptions } from './ChoiceOptions';
import { DraftGate } from './DraftGate';
import { FactoringDetails } from './FactoringDetails';
import { FactoringWarnings } from './FactoringWarnings';
import { showInvoiceDetail } from './leaveInvoiceFlow';
import { SubmissionNotices } from './SubmissionNotices';
import { useAttachDocument } from './useAttachDocument';
import { useDeductions } from './useDeductions';
import { useKeepDraft } from './useKeepDraft';
import { usePayday } from './usePayday';

function DraftSummary({ debtor, values }) {
  const { t } = useTranslation();

  return (
    <Row>
      <GradeBadge grade={debtor?.creditGrade ?? 'unknown'} size={sizes.target} />
      <Column fill>
        <Text variant="bodyStrong">{debtor?.name ?? t('invoices.noBroker')}</Text>
        <Text variant="mono">{joinParts(values.number, values.loadRef)}</Text>
      </Column>
    </Row>
  );
}

function SelfBillingNote({ invoiceDate }) {
  const dates = useDates();
  const lastSubmitDate = getLastSubmitDate(invoiceDate);

  return (
    <Banner>
      <RichText i18nKey="invoiceForm.choice.billSummary" />{' '}
      {lastSubmitDate >= dates.today ? (
        <RichText i18nKey="invoiceForm.choice.lastDay" values={{ date: dates.formatDate(lastSubmitDate) }} />
      ) : null}
    </Banner>
  );
}

function InvoiceChoice({ draft, submission }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const payday = usePayday();
  const scrollRef = useRef(null);
  const [choice, setChoice] = useState('factor');
  const [isRefused, setIsRefused] = useState(false);

  const { id, values, invoice } = draft;
  const documents = useDraftDocuments(values.documentIds, invoice?.documents ?? []);
  const { debtor, blockers } = useDraftChecks({ values, documents, invoice });
  const attachDocument = useAttachDocument(values, draft.saveValues);
  const keepDraft = useKeepDraft(draft);
  const saveNow = useSaveDraftNow();
  const fees = calculateFees(getAmountCents(values) ?? 0, submission.terms);
  const deductions = useDeductions(fees.advanceCents);
  const isFactoring = choice === 'factor';

  function showRefusal() {
    setIsRefused(true);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function submitDraft() {
    // The server does not know of papers that are still on the phone, and would submit without them.
    if (documents.some(({ uploadState }) => uploadState !== 'done')) {
      getAdapters().haptics.notifyError();
      showRefusal();
    } else {
      submission.mutate({ paysFuelBalance: deductions.paysFuelBalance }, { onError: showRefusal });
    }
  }

  function startSelfBilling() {
    saveNow.mutate(id, {
      onSuccess: () => showInvoiceDetail(navigation, id, { isSelfBilling: true }),
      onError: showErrorToast,
    });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      offlineMessage={t('invoiceForm.offlineChoice')}
      header={<ScreenHeader title={t('invoiceForm.choice.title')} subtitle={t('invoiceForm.stepTwo')} />}
      footer={
        <Row>
          <Button
            fill
            variant="secondary"
            label={t('invoiceForm.choice.keep')}
            disabled={submission.isPending}
            onPress={() => keepDraft(values)}
          />
          <Button
            fill
            label={t(isFactoring ? 'invoiceForm.choice.submit' : 'invoiceForm.choice.bill')}
            disabled={!isOnline}
            loading={submission.isPending || saveNow.isPending}
            onPress={isFactoring ? submitDraft : startSelfBilling}
          />
        </Row>
      }
    >
      <DraftSummary debtor={debtor} values={values} />
      <SubmissionNotices submission={submission} />
      {isFactoring ? (
        <>
          <BlockerList invoiceId={id} blockers={blockers} isRefused={isRefused} onAddDocument={attachDocument} />
          <FactoringWarnings
            rejectedDocument={documents.find((document) => document.id === invoice?.rejectDocumentId)}
            onReplaceDocument={attachDocument}
          />
        </>
      ) : null}
      <ChoiceOptions
        choice={choice}
        onChange={setChoice}
        fees={fees}
        deductions={deductions}
        payday={payday}
        debtor={debtor}
      />
      {isFactoring ? (
        <FactoringDetails
          fees={fees}
          deductions={deductions}
          payday={payday}
          debtorName={debtor?.name ?? t('invoiceForm.choice.theBroker')}
        />
      ) : (
        <SelfBillingNote invoiceDate={values.invoiceDate} />
      )}
    </Screen>
  );
}

/** Step 2: factor the invoice, bill it yourself, or keep it as a draft. */
export function InvoiceChoiceScreen({ route, navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const draft = useDraft(route.params.invoiceId);
  const submission = useSubmitDraft(draft);
  // When the response is lost, the refetched invoice tells that the submission went through.
  const isSubmitted = submission.isSuccess || (!submission.isIdle && draft.isClosed);

  const showSubmittedInvoice = useEffectEvent(() => {
    getAdapters().haptics.notifySuccess();
    showToast(t('invoiceForm.submitted'));
    showInvoiceDetail(navigation, draft.id);
  });

  useEffect(() => {
    if (isSubmitted && isFocused) showSubmittedInvoice();
  }, [isSubmitted, isFocused]);

  return (
    <DraftGate draft={draft} title={t('invoiceForm.choice.title')}>
      <InvoiceChoice key={draft.id} draft={draft} submission={submission} />
    </DraftGate>
  );
}
