import { listOrientationOptions, listOrientationQuestions } from '@keenwell/domain/tests/orientation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Choice } from '../../../components/forms/Choice';
import { Row } from '../../../components/Layout';
import { ScreenFooter, ScrollContent } from '../../../components/Screen';
import { useToday } from '../../../hooks/useNow';
import { formatOrientationAnswer } from '../../../i18n/test-text';
import { Prompt } from '../Prompt';
import type { TestProps } from './types';

export function OrientationTest({ form, answers, onAnswersChange, onFinish }: TestProps) {
  const { t } = useTranslation();
  const currentYear = Number(useToday().slice(0, 4));
  const [selection, setSelection] = useState<string>();
  const questions = listOrientationQuestions(form);
  const question = questions[answers.length];
  if (!question) return null;

  function submitAnswer(answer: string) {
    const newAnswers = [...answers, answer];
    setSelection(undefined);
    if (newAnswers.length === questions.length) onFinish(newAnswers);
    else onAnswersChange(newAnswers);
  }

  // Selecting and confirming are two taps, so that an unsteady double tap cannot answer the next question.
  return (
    <>
      <ScrollContent scrollResetKey={question}>
        <Prompt
          progress={t('tests.question', { number: answers.length + 1, total: questions.length })}
          text={t(`tests.orientation.questions.${question}`)}
        />
        <Row canWrap gap="small" role="radiogroup" aria-label={t('tests.answer')}>
          {listOrientationOptions(question, form, currentYear).map((option) => (
            <Choice
              key={option}
              role="radio"
              label={formatOrientationAnswer(option)}
              isChecked={option === selection}
              onPress={() => setSelection(option)}
            />
          ))}
          <Choice
            role="radio"
            label={t('tests.dontKnow')}
            isChecked={selection === ''}
            onPress={() => setSelection('')}
          />
        </Row>
      </ScrollContent>
      {selection !== undefined && (
        <ScreenFooter>
          <Button label={t('common.next')} onPress={() => submitAnswer(selection)} />
        </ScreenFooter>
      )}
    </>
  );
}
