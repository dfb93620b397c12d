import type { ReportFigures } from '@keenwell/domain/api/reports';
import { METRICS } from '@keenwell/domain/enums';
import { describeMetric, describeResults } from '@keenwell/domain/reports/figure-text';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { Sparkline } from '../../components/charts/Sparkline';
import { Column } from '../../components/Layout';
import { Heading, Text } from '../../components/Text';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';

const CHART_HEIGHT = 56;

export function FiguresCard({ figures }: { figures: ReportFigures }) {
  const { t } = useTranslation();
  const { width, onLayout } = useLayoutWidth();
  const metrics = METRICS.filter((metric) => figures.metrics[metric].current.mean !== null);
  const results = describeResults(figures);
  if (metrics.length === 0 && results.length === 0) return null;
  return (
    <Card>
      <Heading>{t('reports.figuresTitle')}</Heading>
      <Column gap="card" onLayout={onLayout}>
        {metrics.map((metric) => (
          <Column key={metric} gap="tiny">
            <Text isBold>{t(`metrics.${metric}`)}</Text>
            <Sparkline values={figures.metrics[metric].values} width={width} height={CHART_HEIGHT} />
            <Text>{describeMetric(metric, figures)}</Text>
          </Column>
        ))}
      </Column>
      {metrics.length > 0 && results.length > 0 && <Divider />}
      {results.map((sentence, index) => (
        <Text key={index}>{sentence}</Text>
      ))}
    </Card>
  );
}
