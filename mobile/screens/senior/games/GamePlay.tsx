import type { GameLevel } from '@keenwell/domain/api/games';
import type { Game } from '@keenwell/domain/enums';
import { PASS_SCORE, ROUNDS_PER_LEVEL } from '@keenwell/domain/games/levels';
import { LIMITS } from '@keenwell/domain/limits';
import { randomUUID } from 'expo-crypto';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { LeaveGuard } from '../../../components/LeaveGuard';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import type { ScreenProps } from '../../../navigation/params';
import { getNow, getToday } from '../../../services/clock';
import { useAppDispatch } from '../../../store/hooks';
import { enqueueWrite } from '../../../store/outbox/upload';
import { PendingBadge } from '../PendingBadge';
import { Prompt } from '../Prompt';
import { useOwnGames } from '../useSeniorData';
import { PairsGame } from './PairsGame';
import { SequenceGame } from './SequenceGame';
import type { GameProps } from './types';
import { WordRecallGame } from './WordRecallGame';

const GAME_COMPONENTS: Record<Game, ComponentType<GameProps>> = {
  pairs: PairsGame,
  sequence: SequenceGame,
  recall: WordRecallGame,
};

interface Round {
  id: string;
  level: number;
  startTime: number;
  score?: number;
}

export function GamePlay({ route, navigation }: ScreenProps<'GamePlay'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { game } = route.params;
  const { id: seniorId } = useCurrentUser();
  const current = useOwnGames().data?.levels.find((level) => level.game === game);
  const [round, setRound] = useState<Round>();
  const GameComponent = GAME_COMPONENTS[game];
  const startRound = () => setRound({ id: randomUUID(), level: current?.level ?? 1, startTime: Date.now() });

  const saving = useAction(({ id, level, startTime }: Round, score: number) => {
    setRound({ id, level, startTime, score });
    const durationSec = Math.max(0, Math.round((Date.now() - startTime) / 1000));
    return dispatch(
      enqueueWrite({
        kind: 'round',
        record: { id, seniorId, game, level, score, durationSec, playedAt: getNow(), date: getToday() },
      }),
    );
  });
  const score = round?.score;
  const isPlaying = round !== undefined && score === undefined;

  return (
    <Screen
      title={t(`games.names.${game}`)}
      subtitle={t('games.level', { level: round?.level ?? current?.level ?? 1 })}
      scrollResetKey={String(isPlaying)}
    >
      {!round && (
        <Card>
          <Text>{t(`games.introductions.${game}`)}</Text>
          <Button label={t('common.start')} isBusy={!current} onPress={startRound} />
        </Card>
      )}
      {isPlaying && (
        <GameComponent
          level={round.level}
          seed={round.startTime}
          onFinish={(finalScore) => saving.run(round, finalScore)}
        />
      )}
      {round && score !== undefined && (
        <ErrorBanner error={saving.error} onRetry={() => saving.run(round, score)} />
      )}
      {round && current && score !== undefined && !saving.isRunning && !saving.error && (
        <Card>
          <Prompt text={t(score >= PASS_SCORE ? 'games.wellDone' : 'games.roundOver')} />
          <Text variant="display">{t('games.points', { count: score })}</Text>
          <PendingBadge recordId={round.id} />
          <LevelMessage playedLevel={round.level} current={current} />
          <Button label={t('games.playAgain')} onPress={startRound} />
          <Button variant="secondary" label={t('common.done')} onPress={() => navigation.goBack()} />
        </Card>
      )}
      <LeaveGuard isActive={isPlaying} title={t('games.leaveTitle')} message={t('games.leaveMessage')} />
    </Screen>
  );
}

function LevelMessage({
  playedLevel,
  current: { level, streak },
}: {
  playedLevel: number;
  current: GameLevel;
}) {
  const { t } = useTranslation();
  if (level > playedLevel)
    return <Banner tone="good" icon="trophy" message={t('games.levelUp', { level })} />;
  return (
    <Text>
      {level === LIMITS.gameLevel
        ? t('games.topLevel')
        : t('games.roundsToLevel', { count: ROUNDS_PER_LEVEL - streak, score: PASS_SCORE })}
    </Text>
  );
}
