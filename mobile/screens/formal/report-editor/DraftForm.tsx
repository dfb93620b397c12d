import type { ReportDraft } from '@keenwell/domain/api/reports';
import { ReportDraftQuery, ReportInput } from '@keenwell/domain/api/reports';
import { EMPTY_SUMMARY_MESSAGE, isSummaryEmpty } from '@keenwell/domain/reports/text';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmButton } from '../../../components/Dialog';
import { FieldError } from '../../../components/forms/Field';
import { FormDateRange } from '../../../components/forms/FormFields';
import { useSchemaForm } from '../../../components/forms/useSchemaForm';
import { Column, Row } from '../../../components/Layout';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Caption, Heading } from '../../../components/Text';
import { useRouter } from '../../../navigation/useRouter';
import { reportsApi } from '../../../store/endpoints/reports';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { type EditableDraft, toDraftValues } from '../../../store/report-drafts';
import { OutcomeList } from '../OutcomeList';
import { ActivityListField } from './ActivityListField';
import { createDraftSaver, type SaveState } from './draft-saver';
import { FiguresTable } from './FiguresTable';
import { FlagsCard } from './FlagsCard';
import { SummaryField } from './SummaryField';
import type { DraftControl } from './types';

const SendableReport = ReportInput.refine(({ summary }) => !isSummaryEmpty(summary), {
  path: ['summary'],
  error: EMPTY_SUMMARY_MESSAGE,
});
const INITIAL_SAVE_STATES = { device: 'savedOnDevice', server: 'saved', proposal: 'unchanged' } as const;

export function DraftForm({ draft, seniorName }: { draft: EditableDraft; seniorName: string | undefined }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { openScreen } = useRouter();
  const isLive = useAppSelector(({ connection }) => connection.isLive);
  const [saveState, setSaveState] = useState<SaveState>(INITIAL_SAVE_STATES[draft.origin]);
  const [saver] = useState(() => createDraftSaver(draft, dispatch, setSaveState));
  // The values that the summary editor started from. Replacing them remounts it.
  const [baseValues, setBaseValues] = useState(draft.values);
  const { control, subscribe, reset, ...form } = useSchemaForm(SendableReport, draft.values, async () => {
    await saver.uploadNow();
    openScreen('FormalReport', { reportId: draft.id });
  });
  const hasFieldErrors = Object.keys(useFormState({ control }).errors).length > 0;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saver.recordChange(values) }),
    [subscribe, saver],
  );
  useEffect(() => saver.uploadInBackground(), [isLive, saver]);

  const [from, to] = useWatch({ control, name: ['periodStart', 'periodEnd'] });
  const isPeriodValid = ReportDraftQuery.safeParse({ from, to }).success;
  const proposalQuery = reportsApi.useGetProposedDraftQuery(
    { seniorId: draft.values.seniorId, from, to },
    { skip: !isPeriodValid },
  );
  const proposal = proposalQuery.currentData;

  function applyProposal(newProposal: ReportDraft) {
    const values = toDraftValues(newProposal);
    setBaseValues(values);
    reset(values);
  }

  const footer = (
    <>
      <ErrorBanner error={form.error} />
      <FieldError message={hasFieldErrors ? t('editor.checkFields') : undefined} />
      <Row>
        <Column isFlexible>
          <Caption>{t(`editor.saveStates.${saveState}`)}</Caption>
        </Column>
        <Button icon="eye" label={t('editor.preview')} isBusy={form.isSubmitting} onPress={form.submit} />
      </Row>
    </>
  );
  return (
    <Screen title={t('titles.ReportEditor')} subtitle={seniorName} footer={footer}>
      {proposalQuery.data?.outcomes.report && (
        <Card>
          <OutcomeList outcomes={proposalQuery.data.outcomes} />
        </Card>
      )}
      <SummaryField key={`${baseValues.periodStart} ${baseValues.periodEnd}`} control={control} />
      <PeriodCard control={control}>
        {proposal && (from !== baseValues.periodStart || to !== baseValues.periodEnd) && (
          <Banner tone="watch" message={t('editor.periodChanged')}>
            <ConfirmButton
              isDestructive={false}
              label={t('editor.rewrite')}
              title={t('editor.rewriteTitle')}
              message={t('editor.rewriteMessage')}
              confirmLabel={t('editor.rewrite')}
              onConfirm={() => applyProposal(proposal)}
            />
          </Banner>
        )}
        {isPeriodValid && (
          <QueryView query={{ ...proposalQuery, data: proposal }}>
            {({ figures }) => <FiguresTable figures={figures} />}
          </QueryView>
        )}
      </PeriodCard>
      <FlagsCard control={control} suggestions={proposal?.flagSuggestions ?? []} />
      <ActivityListField control={control} proposal={proposal} />
      <ConfirmButton
        label={t('editor.discard')}
        title={t('editor.discardTitle')}
        message={t('common.cannotUndo')}
        confirmLabel={t('common.discard')}
        onConfirm={() => saver.discardDraft().then(() => navigation.goBack())}
      />
    </Screen>
  );
}

function PeriodCard({ control, children }: { control: DraftControl; children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card label={t('editor.period')}>
      <Heading>{t('editor.period')}</Heading>
      <FormDateRange control={control} fromName="periodStart" toName="periodEnd" />
      {children}
    </Card>
  );
}
