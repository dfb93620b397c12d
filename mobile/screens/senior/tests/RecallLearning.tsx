// The three phases of the recall test that come before its questions.

import { createSeededRandom, pickInteger, shuffleItems } from '@keenwell/domain/random';
import type { RecallItem } from '@keenwell/domain/tests/recall';
import { RECALL_DISTRACTION_SECONDS, RECALL_WORD_DISPLAY_MS } from '@keenwell/domain/tests/timing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow } from '../../../components/Button';
import { useInterval } from '../../../hooks/useInterval';
import { Prompt, Stimulus } from '../Prompt';

const CUE_OPTION_COUNT = 3;

interface Props {
  items: RecallItem[];
  onDone: () => void;
}

export function StudyPhase({ items, onDone }: Props) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  useInterval(() => (index + 1 < items.length ? setIndex(index + 1) : onDone()), RECALL_WORD_DISPLAY_MS);
  const { cue = '', word = '' } = items[index] ?? {};
  return (
    <>
      <Prompt
        progress={t('tests.recall.word', { number: index + 1, total: items.length })}
        text={t('tests.recall.study')}
      />
      <Stimulus caption={cue} text={word} spokenText={`${cue}: ${word}`} />
    </>
  );
}

export function MatchingPhase({ items, onDone }: Props) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const { cue = '', word = '' } = items[index] ?? {};
  const random = createSeededRandom(index);
  const otherCues = shuffleItems(
    items.map((item) => item.cue).filter((other) => other !== cue),
    random,
  );
  return (
    <>
      <Prompt
        progress={t('tests.recall.word', { number: index + 1, total: items.length })}
        text={t('tests.recall.match')}
      />
      <Stimulus text={word} spokenText={word} />
      {shuffleItems([cue, ...otherCues.slice(0, CUE_OPTION_COUNT - 1)], random).map((option) => (
        <Button
          key={option}
          variant="secondary"
          label={option}
          onPress={() => (index + 1 < items.length ? setIndex(index + 1) : onDone())}
        />
      ))}
    </>
  );
}

export function DistractionPhase({ onDone }: Pick<Props, 'onDone'>) {
  const { t } = useTranslation();
  const [remainingSeconds, setRemainingSeconds] = useState(RECALL_DISTRACTION_SECONDS);
  const [pairIndex, setPairIndex] = useState(0);
  useInterval(() => (remainingSeconds > 1 ? setRemainingSeconds(remainingSeconds - 1) : onDone()), 1000);
  const random = createSeededRandom(pairIndex);
  const smallerNumber = pickInteger(random, 10, 60);
  return (
    <>
      <Prompt
        progress={t('tests.secondsLeft', { count: remainingSeconds })}
        text={t('tests.recall.distraction')}
      />
      <ButtonRow>
        {shuffleItems([smallerNumber, smallerNumber + pickInteger(random, 1, 39)], random).map(
          (number, index) => (
            <Button
              key={index}
              variant="secondary"
              label={String(number)}
              onPress={() => setPairIndex(pairIndex + 1)}
            />
          ),
        )}
      </ButtonRow>
    </>
  );
}
