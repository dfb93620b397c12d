import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Layout';
import { Caption, Heading, Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';

/** The instruction of a test or game step. Screen readers announce it when it changes. */
export function Prompt({ text, progress }: { text: string; progress?: string }) {
  useAnnouncement(text);
  return (
    <Column gap="tiny">
      {progress ? <Caption>{progress}</Caption> : null}
      <Heading aria-live="polite">{text}</Heading>
    </Column>
  );
}

/** The word or digits to memorize. Screen readers announce `spokenText` when it changes. */
export function Stimulus({
  caption,
  text,
  spokenText,
}: {
  caption?: string;
  text: string;
  spokenText: string;
}) {
  useAnnouncement(spokenText);
  return (
    <Card>
      <Column aria-live="polite" style={styles.stimulus}>
        {caption ? (
          <Text isCentered color="secondary">
            {caption}
          </Text>
        ) : null}
        <Text variant="display" color="mind" isCentered testID="stimulus">
          {text}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ stimulus: { paddingVertical: spacing.card } });
