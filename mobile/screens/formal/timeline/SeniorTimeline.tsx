import { useTranslation } from 'react-i18next';
import { Page } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import type { ScreenProps } from '../../../navigation/params';
import { caseloadApi } from '../../../store/endpoints/caseload';
import { EventList } from './EventList';

export function SeniorTimeline({ route }: ScreenProps<'SeniorTimeline'>) {
  const { t } = useTranslation();
  const { seniorId } = route.params;
  const seniorName = caseloadApi.useGetSeniorQuery(seniorId).data?.displayName;
  return (
    <Page>
      <ScreenHeader title={t('titles.SeniorTimeline')} subtitle={seniorName} />
      <EventList query={caseloadApi.useGetTimelineInfiniteQuery({ seniorId })} showsSeniors={false} />
    </Page>
  );
}
