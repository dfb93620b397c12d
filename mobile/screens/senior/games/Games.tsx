import type { Game } from '@keenwell/domain/enums';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card, CardHeader } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useRouter } from '../../../navigation/useRouter';
import { PendingBadge } from '../PendingBadge';
import { useOwnGames } from '../useSeniorData';

const GAME_ICONS: Record<Game, IconName> = { pairs: 'copy', sequence: 'keypad', recall: 'chatbox-ellipses' };

export function Games() {
  const { t } = useTranslation();
  const { openScreen } = useRouter();
  const query = useOwnGames();
  return (
    <Screen isTab title={t('titles.Games')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ levels, items }) =>
          levels.map(({ game, level }) => {
            const lastRound = items.find((round) => round.game === game);
            return (
              <Card key={game} label={t(`games.names.${game}`)}>
                <CardHeader
                  icon={GAME_ICONS[game]}
                  tone="play"
                  title={t(`games.names.${game}`)}
                  subtitle={t('games.level', { level })}
                />
                <Text>
                  {lastRound
                    ? t('games.lastScore', { score: lastRound.score })
                    : t(`games.summaries.${game}`)}
                </Text>
                {lastRound && <PendingBadge recordId={lastRound.id} />}
                <Button
                  icon="play"
                  label={t('games.play')}
                  onPress={() => openScreen('GamePlay', { game })}
                />
              </Card>
            );
          })
        }
      </QueryView>
    </Screen>
  );
}
