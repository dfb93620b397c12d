import {
  type CardFace,
  createPairsRound,
  flipCard,
  getMismatchDisplayMs,
  scorePairs,
} from '@keenwell/domain/games/pairs';
import { createSeededRandom } from '@keenwell/domain/random';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { useInterval } from '../../../hooks/useInterval';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { colors, radii, spacing, tints } from '../../../theme';
import { Prompt } from '../Prompt';
import type { GameProps } from './types';

export function PairsGame({ level, seed, onFinish }: GameProps) {
  const { t } = useTranslation();
  const { width, onLayout } = useLayoutWidth();
  const [state, setState] = useState(() => createPairsRound(level, createSeededRandom(seed)));
  const { cards, matchedFaces, openIndexes } = state;
  const pairCount = cards.length / 2;
  const columnCount = Math.min(4, Math.ceil(Math.sqrt(cards.length)));
  const cardWidth = Math.floor((width - (columnCount - 1) * spacing.small) / columnCount);
  useInterval(
    () => setState({ ...state, openIndexes: [] }),
    openIndexes.length === 2 ? getMismatchDisplayMs(level) : null,
  );

  function pressCard(index: number) {
    const newState = flipCard(state, index);
    setState(newState);
    if (newState.matchedFaces.length === pairCount) onFinish(scorePairs(pairCount, newState.turnCount));
  }

  function renderCard(face: CardFace, index: number) {
    const isMatched = matchedFaces.includes(face);
    const isFaceUp = isMatched || openIndexes.includes(index);
    const label = t('games.pairs.card', {
      number: index + 1,
      face: isFaceUp ? t(`games.pairs.faces.${face}`) : t('games.pairs.faceDown'),
    });
    return (
      <Touchable
        key={index}
        aria-label={label}
        onPress={() => pressCard(index)}
        style={[
          styles.card,
          { width: cardWidth, height: Math.min(cardWidth, 130) },
          isFaceUp && styles.faceUp,
          isMatched && styles.matched,
        ]}
      >
        {isFaceUp ? (
          <Icon name={face} size={52} color={isMatched ? 'good' : 'play'} />
        ) : (
          <Icon name="help" size={32} color="inverse" />
        )}
      </Touchable>
    );
  }

  return (
    <>
      <Prompt
        progress={t('games.pairs.progress', { found: matchedFaces.length, total: pairCount })}
        text={t('games.pairs.instruction')}
      />
      <Row canWrap gap="small" onLayout={onLayout} style={styles.grid}>
        {width > 0 && cards.map(renderCard)}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { justifyContent: 'center' },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.band,
    backgroundColor: colors.band,
  },
  faceUp: { borderColor: colors.play, backgroundColor: colors.card },
  matched: { borderColor: colors.good, backgroundColor: tints.good },
});
