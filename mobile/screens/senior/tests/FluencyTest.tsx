import { LIMITS } from '@keenwell/domain/limits';
import {
  advanceFluencyTimer,
  holdFluencyTimer,
  INITIAL_FLUENCY_TIMER,
  releaseFluencyTimer,
} from '@keenwell/domain/tests/timing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ProgressBar } from '../../../components/charts/ProgressBar';
import { TextField } from '../../../components/forms/TextField';
import { ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useInterval } from '../../../hooks/useInterval';
import { Prompt } from '../Prompt';
import type { TestProps } from './types';

const TICK_MS = 500;

export function FluencyTest({ answers, onAnswersChange, onFinish }: TestProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [timer, setTimer] = useState(INITIAL_FLUENCY_TIMER);
  const allAnswers = text.trim() ? [...answers, text.trim().slice(0, LIMITS.shortTextLength)] : answers;
  useInterval(
    () =>
      timer.remainingMs === 0
        ? onFinish(allAnswers)
        : setTimer((current) => advanceFluencyTimer(current, TICK_MS)),
    TICK_MS,
  );

  function changeText(newText: string) {
    setText(newText);
    setTimer(holdFluencyTimer);
  }

  function addAnswer() {
    onAnswersChange(allAnswers);
    setText('');
    setTimer(releaseFluencyTimer);
  }

  return (
    <ScrollContent>
      <Prompt
        progress={t('tests.secondsLeft', { count: Math.ceil(timer.remainingMs / 1000) })}
        text={t('tests.fluency.instruction')}
      />
      <ProgressBar progress={Math.min(99, (100 * timer.remainingMs) / INITIAL_FLUENCY_TIMER.remainingMs)} />
      <TextField
        kind="testAnswer"
        label={t('tests.fluency.label')}
        hint={t('tests.fluency.hint')}
        value={text}
        onChangeText={changeText}
        onSubmit={addAnswer}
        autoFocus
      />
      <Button icon="add" label={t('common.add')} onPress={addAnswer} />
      {answers.length > 0 && <Text>{answers.join(', ')}</Text>}
      <Button variant="secondary" label={t('tests.fluency.finish')} onPress={() => onFinish(allAnswers)} />
    </ScrollContent>
  );
}
