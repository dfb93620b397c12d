import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DATA_STATE_APPEARANCES } from '../../../components/appearances';
import { Banner } from '../../../components/Banner';
import { Button, ButtonRow } from '../../../components/Button';
import { LinkCard } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { getVisibleData, QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useNow } from '../../../hooks/useNow';
import { useHasTwoPanes } from '../../../navigation/panes';
import type { ScreenProps } from '../../../navigation/params';
import { api, getSeniorTags } from '../../../store/api';
import { caseloadApi } from '../../../store/endpoints/caseload';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { describeDataState, describeSenior } from '../caseload-text';
import { ConnectionPill } from '../ConnectionPill';
import { ActivitySection } from './ActivitySection';
import { AlertCard } from './AlertCard';
import { CareCard } from './CareCard';
import { GamesCard } from './GamesCard';
import { GoalsCard } from './GoalsCard';
import { NotesCard } from './NotesCard';
import { OutcomesCard } from './OutcomesCard';
import { TestsCard } from './TestsCard';

export function SeniorDetail({ route, navigation }: ScreenProps<'SeniorDetail'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { seniorId } = route.params;
  const query = caseloadApi.useGetSeniorQuery(seniorId);
  const overview = getVisibleData(query);
  const hasTwoPanes = useHasTwoPanes();
  const isLive = useAppSelector(({ connection }) => connection.isLive);
  const now = useNow();
  const mainActions = overview && (
    <ButtonRow canWrap={false}>
      <Button
        variant="secondary"
        label={t('titles.ProposeGoal')}
        onPress={() => navigation.push('ProposeGoal', { seniorId })}
      />
      <Button
        label={t('titles.ReportEditor')}
        onPress={() => navigation.push('ReportEditor', { seniorId })}
      />
    </ButtonRow>
  );
  return (
    <Screen
      title={overview?.displayName ?? t('titles.SeniorDetail')}
      subtitle={overview && describeSenior(overview, now, overview.diagnosisStage)}
      actions={hasTwoPanes && mainActions}
      footer={!hasTwoPanes && mainActions}
      onRefresh={() => dispatch(api.util.invalidateTags(getSeniorTags(seniorId)))}
    >
      <QueryView query={query}>
        {(senior) => (
          <>
            {!isLive && !hasTwoPanes && <ConnectionPill />}
            {senior.badges.map((badge) => (
              <AlertCard key={badge.id} senior={senior} badge={badge} />
            ))}
            {senior.dataState !== 'tracked' && (
              <Banner
                {...DATA_STATE_APPEARANCES[senior.dataState]}
                title={t(`dataStates.names.${senior.dataState}`)}
                message={describeDataState(senior)}
              />
            )}
            <ActivitySection senior={senior} />
            <CardPair first={<TestsCard senior={senior} />} second={<GamesCard seniorId={seniorId} />} />
            <OutcomesCard senior={senior} />
            <CardPair first={<GoalsCard seniorId={seniorId} />} second={<NotesCard seniorId={seniorId} />} />
            <LinkCard
              icon="pulse"
              tone="action"
              title={t('titles.SeniorTimeline')}
              subtitle={t('detail.timelineHint')}
              onPress={() => navigation.push('SeniorTimeline', { seniorId })}
            />
            <CareCard senior={senior} onAssignmentEnded={() => navigation.popToTop()} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

/** Side by side with two panes, and stacked otherwise. */
function CardPair({ first, second }: { first: ReactNode; second: ReactNode }) {
  const isSideBySide = useHasTwoPanes();
  return (
    <Column gap="gap" style={isSideBySide && styles.pair}>
      <View style={isSideBySide && styles.pairItem}>{first}</View>
      <View style={isSideBySide && styles.pairItem}>{second}</View>
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap' },
  pairItem: { flexGrow: 1, flexBasis: 340 },
});
