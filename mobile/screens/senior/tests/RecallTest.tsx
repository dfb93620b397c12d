import { LIMITS } from '@keenwell/domain/limits';
import { listRecallItems, type RecallItem } from '@keenwell/domain/tests/recall';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/forms/TextField';
import { ScrollContent } from '../../../components/Screen';
import { Caption } from '../../../components/Text';
import { Prompt } from '../Prompt';
import { DistractionPhase, MatchingPhase, StudyPhase } from './RecallLearning';
import type { TestProps } from './types';

export function RecallTest({ form, ...props }: TestProps) {
  const [phase, setPhase] = useState<'study' | 'matching' | 'distraction' | 'questions'>('study');
  const items = listRecallItems(form);
  return (
    <ScrollContent scrollResetKey={`${phase} ${props.answers.length}`}>
      {phase === 'study' && <StudyPhase items={items} onDone={() => setPhase('matching')} />}
      {phase === 'matching' && <MatchingPhase items={items} onDone={() => setPhase('distraction')} />}
      {phase === 'distraction' && <DistractionPhase onDone={() => setPhase('questions')} />}
      {phase === 'questions' && <QuestionPhase items={items} {...props} />}
    </ScrollContent>
  );
}

function QuestionPhase({
  items,
  answers,
  onAnswersChange,
  onFinish,
}: Omit<TestProps, 'form'> & { items: RecallItem[] }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function submitAnswer(answer: string) {
    const newAnswers = [...answers, answer.slice(0, LIMITS.titleLength)];
    setText('');
    setError(undefined);
    if (newAnswers.length === items.length) onFinish(newAnswers);
    else onAnswersChange(newAnswers);
  }

  // An empty field is not submitted, so that a double tap on Next cannot skip a question.
  const submitText = () => (text.trim() ? submitAnswer(text) : setError(t('tests.recall.emptyAnswer')));

  return (
    <>
      <Prompt
        progress={t('tests.question', { number: answers.length + 1, total: items.length })}
        text={t('tests.recall.question', { cue: items[answers.length]?.cue ?? '' })}
      />
      <TextField
        kind="testAnswer"
        label={t('tests.answer')}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmit={submitText}
        autoFocus
      />
      <Button label={t('common.next')} onPress={submitText} />
      <Button variant="secondary" label={t('tests.dontKnow')} onPress={() => submitAnswer('')} />
      <Caption>{t('tests.dictationHint')}</Caption>
    </>
  );
}
