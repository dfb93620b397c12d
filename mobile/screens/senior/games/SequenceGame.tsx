import {
  createSequenceRound,
  DIGITS,
  getExpectedAnswer,
  scoreSequences,
} from '@keenwell/domain/games/sequence';
import { createSeededRandom } from '@keenwell/domain/random';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useInterval } from '../../../hooks/useInterval';
import { colors, radii } from '../../../theme';
import { Prompt, Stimulus } from '../Prompt';
import type { GameProps } from './types';

const spaceDigits = (digits: string) => [...digits].join(' ');

export function SequenceGame({ level, seed, onFinish }: GameProps) {
  const { t } = useTranslation();
  const [round] = useState(() => createSequenceRound(level, createSeededRandom(seed)));
  const [phase, setPhase] = useState<'display' | 'entry' | 'feedback'>('display');
  const [answers, setAnswers] = useState<string[]>([]);
  const [entry, setEntry] = useState('');
  const sequence = round.sequences[answers.length] ?? '';
  const expected = getExpectedAnswer(round, answers.length);
  const progress = t('common.countOf', { value: answers.length + 1, total: round.sequences.length });
  useInterval(() => setPhase('entry'), phase === 'display' ? round.displayMs : null);

  function showNextSequence() {
    const newAnswers = [...answers, entry];
    if (newAnswers.length === round.sequences.length) return onFinish(scoreSequences(round, newAnswers));
    setAnswers(newAnswers);
    setEntry('');
    setPhase('display');
  }

  switch (phase) {
    case 'display':
      return (
        <>
          <Prompt progress={progress} text={t('games.sequence.remember')} />
          <Stimulus text={spaceDigits(sequence)} spokenText={spaceDigits(sequence)} />
          <Button variant="secondary" label={t('games.ready')} onPress={() => setPhase('entry')} />
        </>
      );
    case 'entry':
      return (
        <>
          <Prompt
            progress={progress}
            text={t(round.isBackward ? 'games.sequence.enterBackward' : 'games.sequence.enter')}
          />
          <Text variant="title" isCentered aria-live="polite">
            {spaceDigits(entry.padEnd(sequence.length, '_'))}
          </Text>
          <Keypad onPressDigit={(digit) => setEntry((entry + digit).slice(0, sequence.length))} />
          <ButtonRow>
            <Button
              variant="secondary"
              icon="backspace"
              label={t('common.undo')}
              onPress={() => setEntry(entry.slice(0, -1))}
            />
            <Button label={t('games.check')} onPress={() => setPhase('feedback')} />
          </ButtonRow>
        </>
      );
    case 'feedback':
      return (
        <>
          <Prompt
            progress={progress}
            text={
              entry === expected
                ? t('games.sequence.correct')
                : t('games.sequence.incorrect', { digits: spaceDigits(expected) })
            }
          />
          <Button label={t('common.next')} onPress={showNextSequence} />
        </>
      );
  }
}

function Keypad({ onPressDigit }: { onPressDigit: (digit: string) => void }) {
  return (
    <Row canWrap gap="small">
      {DIGITS.map((digit) => (
        <Touchable key={digit} onPress={() => onPressDigit(digit)} style={styles.key}>
          <Text variant="title" isCentered>
            {digit}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: 72,
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
});
