import type { Recommendation, Report } from '@keenwell/domain/api/reports';
import type { ActivityKey } from '@keenwell/domain/reports/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getActivityAppearance, STATUS_APPEARANCES } from '../../components/appearances';
import { Card, CardHeader } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Caption, Heading, Text } from '../../components/Text';
import { formatLongDate } from '../../i18n/dates';
import { colors } from '../../theme';
import { ActivityCaution } from './ActivityCaution';
import { FiguresCard } from './FiguresCard';
import { RichText } from './RichText';

interface Props {
  report: Report;
  summaryAction?: ReactNode;
  renderActivityAction?: (recommendation: Recommendation) => ReactNode;
}

/** The report as the senior sees it. The caregiver's preview renders the same component. */
export function ReportContent({ report, summaryAction, renderActivityAction }: Props) {
  const { t } = useTranslation();
  const { riskFlags, recommendations, figures } = report;
  return (
    <>
      <Card style={styles.summary}>
        <Column gap="none">
          <Caption>
            {t('common.dateRange', {
              from: formatLongDate(report.periodStart),
              to: formatLongDate(report.periodEnd),
            })}
          </Caption>
          <Caption>
            {t('reports.from', { name: [report.authorName, report.authorOrg].filter(Boolean).join(', ') })}
          </Caption>
        </Column>
        <RichText blocks={report.summaryBlocks} />
        {summaryAction}
      </Card>
      {riskFlags.length > 0 && (
        <Card>
          <Heading>{t('reports.flagsTitle')}</Heading>
          {riskFlags.map((flag) => (
            <Column key={flag} gap="tiny">
              <Pill {...STATUS_APPEARANCES.watch} label={t(`flags.${flag}.seniorTitle`)} />
              <Text>{t(`flags.${flag}.seniorExplanation`)}</Text>
            </Column>
          ))}
        </Card>
      )}
      {recommendations.length > 0 && <Heading>{t('reports.activitiesTitle')}</Heading>}
      {recommendations.map((recommendation) => (
        <Card key={recommendation.id} label={recommendation.title}>
          <CardHeader
            {...getActivityAppearance(recommendation.activityKey)}
            title={recommendation.title}
            subtitle={recommendation.frequency}
          />
          {recommendation.activityKey && <ActivityAdvice activityKey={recommendation.activityKey} />}
          {renderActivityAction?.(recommendation)}
        </Card>
      ))}
      {figures && <FiguresCard figures={figures} />}
      <Caption>{t('reports.disclaimer')}</Caption>
    </>
  );
}

function ActivityAdvice({ activityKey }: { activityKey: ActivityKey }) {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t(`activities.${activityKey}.reason`)}</Text>
      <Text>
        <Text isBold>{t('reports.howToStart')}</Text> {t(`activities.${activityKey}.howToStart`)}
      </Text>
      <ActivityCaution activityKey={activityKey} />
    </>
  );
}

const styles = StyleSheet.create({ summary: { borderLeftWidth: 6, borderLeftColor: colors.band } });
