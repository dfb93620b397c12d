import type { Report } from '@keenwell/domain/api/reports';
import * as Speech from 'expo-speech';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';

/** Returns single sentences, because speech engines limit the length of one utterance. */
function listSentences({ summaryBlocks, recommendations }: Report): string[] {
  const paragraphs = summaryBlocks.map(({ spans }) => spans.map(({ text }) => text).join(''));
  const activities = recommendations.map(({ title, frequency }) => `${title}: ${frequency}.`);
  return [...paragraphs.flatMap((text) => text.split(/(?<=[.!?])\s+/)), ...activities];
}

/** Renders nothing on a device without a voice. */
export function ReadAloudButton({ report }: { report: Report }) {
  const { t, i18n } = useTranslation();
  const [hasVoice, setHasVoice] = useState(false);
  const [isSpeaking, setIsSpeaking] = useState(false);
  useEffect(() => {
    void Speech.getAvailableVoicesAsync().then((voices) => setHasVoice(voices.length > 0));
    return () => void Speech.stop();
  }, []);
  if (!hasVoice) return null;

  function toggleSpeech() {
    setIsSpeaking(!isSpeaking);
    if (isSpeaking) return void Speech.stop();
    listSentences(report).forEach((sentence, index, { length }) => {
      Speech.speak(sentence, {
        language: i18n.language,
        rate: 0.9,
        onDone: index === length - 1 ? () => setIsSpeaking(false) : undefined,
      });
    });
  }

  return (
    <Button
      variant="secondary"
      icon={isSpeaking ? 'stop' : 'volume-high'}
      label={t(isSpeaking ? 'reports.stopReading' : 'reports.readAloud')}
      onPress={toggleSpeech}
    />
  );
}
