import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useAction } from '../../../hooks/useAction';
import type { ScreenProps } from '../../../navigation/params';
import { caseloadApi } from '../../../store/endpoints/caseload';
import { reportsApi } from '../../../store/endpoints/reports';
import { useAppDispatch } from '../../../store/hooks';
import { type EditableDraft, loadSavedDraft, toDraftValues } from '../../../store/report-drafts';
import { DraftForm } from './DraftForm';

/** Opens the caregiver's saved draft for the senior, or else a proposed one. */
export function ReportEditor({ route }: ScreenProps<'ReportEditor'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { seniorId } = route.params;
  const seniorName = caseloadApi.useGetSeniorQuery(seniorId).data?.displayName;
  const [fetchProposal] = reportsApi.useLazyGetProposedDraftQuery();
  const [draft, setDraft] = useState<EditableDraft>();

  const loading = useAction(async () => {
    const savedDraft = await dispatch(loadSavedDraft(seniorId));
    setDraft(
      savedDraft ?? {
        id: randomUUID(),
        values: toDraftValues(await fetchProposal({ seniorId }).unwrap()),
        origin: 'proposal',
      },
    );
  });
  const loadOnMount = useEffectEvent(loading.run);
  useEffect(() => loadOnMount(), []);

  if (draft) return <DraftForm draft={draft} seniorName={seniorName} />;
  return (
    <Screen title={t('titles.ReportEditor')} subtitle={seniorName}>
      <QueryView query={{ error: loading.error, refetch: loading.run }} />
    </Screen>
  );
}
