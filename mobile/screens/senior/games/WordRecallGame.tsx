import { createWordRecallRound, scoreWordRecall } from '@keenwell/domain/games/word-recall';
import { createSeededRandom } from '@keenwell/domain/random';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CheckboxGroup } from '../../../components/forms/Choice';
import { useInterval } from '../../../hooks/useInterval';
import { Prompt, Stimulus } from '../Prompt';
import type { GameProps } from './types';

export function WordRecallGame({ level, seed, onFinish }: GameProps) {
  const { t } = useTranslation();
  const [{ studiedWords, options, displayMs }] = useState(() =>
    createWordRecallRound(level, createSeededRandom(seed)),
  );
  const [isStudying, setIsStudying] = useState(true);
  const [selectedWords, setSelectedWords] = useState<string[]>([]);
  useInterval(() => setIsStudying(false), isStudying ? displayMs : null);

  if (isStudying) {
    return (
      <>
        <Prompt text={t('games.recall.remember')} />
        <Stimulus text={studiedWords.join(', ')} spokenText={studiedWords.join(', ')} />
        <Button variant="secondary" label={t('games.ready')} onPress={() => setIsStudying(false)} />
      </>
    );
  }
  return (
    <>
      <Prompt text={t('games.recall.select', { count: studiedWords.length })} />
      <CheckboxGroup
        isCompact
        label={t('games.recall.selected', { count: selectedWords.length })}
        options={options.map((word) => ({ value: word, label: word }))}
        values={selectedWords}
        onChange={setSelectedWords}
      />
      <Button
        label={t('games.check')}
        onPress={() => onFinish(scoreWordRecall(studiedWords, selectedWords))}
      />
    </>
  );
}
