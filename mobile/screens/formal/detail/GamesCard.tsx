import type { GameRound } from '@keenwell/domain/api/games';
import { type Game, GAMES } from '@keenwell/domain/enums';
import { PASS_SCORE } from '@keenwell/domain/games/levels';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SCOPE_APPEARANCES } from '../../../components/appearances';
import { Card, CardHeader } from '../../../components/Card';
import { TrendChart } from '../../../components/charts/TrendChart';
import { SegmentedControl } from '../../../components/forms/SegmentedControl';
import { QueryView } from '../../../components/QueryView';
import { Caption, Text } from '../../../components/Text';
import { formatShortDate } from '../../../i18n/dates';
import { resultsApi } from '../../../store/endpoints/results';

const CHARTED_ROUND_COUNT = 14;

export function GamesCard({ seniorId }: { seniorId: string }) {
  const { t } = useTranslation();
  const query = resultsApi.useGetGamesQuery(seniorId);
  const [selectedGame, setSelectedGame] = useState<Game>();
  const game = selectedGame ?? query.data?.items[0]?.game ?? 'pairs';
  return (
    <Card label={t('titles.Games')}>
      <CardHeader {...SCOPE_APPEARANCES.games} title={t('titles.Games')} />
      <SegmentedControl
        label={t('titles.Games')}
        options={GAMES.map((value) => ({ value, label: t(`games.shortNames.${value}`) }))}
        value={game}
        onChange={setSelectedGame}
      />
      <QueryView query={query}>
        {({ items }) => (
          <GameTrend
            rounds={items
              .filter((round) => round.game === game)
              .slice(0, CHARTED_ROUND_COUNT)
              .reverse()}
          />
        )}
      </QueryView>
    </Card>
  );
}

/** `rounds` is sorted oldest first. */
function GameTrend({ rounds }: { rounds: GameRound[] }) {
  const { t } = useTranslation();
  const [first] = rounds;
  const last = rounds.at(-1);
  if (!first || !last) return <Text color="secondary">{t('detail.noRounds')}</Text>;
  const passRatio = PASS_SCORE / 100;
  return (
    <>
      <TrendChart
        color="play"
        description={rounds.map(({ score, level }) => t('detail.roundResult', { score, level })).join(', ')}
        points={rounds.map(({ date, score, level }, index) => ({
          date,
          ratio: score / 100,
          isEmphasized: level > (rounds[index - 1]?.level ?? level),
        }))}
        zones={[
          { from: passRatio, to: 1, label: t('detail.scoreZones.high', { score: PASS_SCORE }), tone: 'good' },
          {
            from: 0,
            to: passRatio,
            label: t('detail.scoreZones.low', { score: PASS_SCORE }),
            tone: 'secondary',
          },
        ]}
      />
      <Text>
        {t('detail.lastRound', { score: last.score, level: last.level, date: formatShortDate(last.date) })}
      </Text>
      {last.level > first.level && (
        <Caption>{t('detail.levelRise', { from: first.level, to: last.level })}</Caption>
      )}
    </>
  );
}
