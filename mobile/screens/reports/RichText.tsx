import type { TextBlock } from '@keenwell/domain/api/reports';
import { Platform, StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const MAX_INDENT_LEVELS = 3;

export function RichText({ blocks }: { blocks: readonly TextBlock[] }) {
  return blocks.map(({ marker, depth, spans }, blockIndex) => (
    <Row
      key={blockIndex}
      gap="small"
      style={[styles.block, { marginLeft: spacing.small * Math.min(depth, MAX_INDENT_LEVELS) }]}
    >
      {marker && <Text style={styles.marker}>{marker}</Text>}
      <Text>
        {spans.map(({ text, bold, italic }, spanIndex) => (
          <Text key={spanIndex} isBold={bold} style={italic && styles.italic}>
            {text}
          </Text>
        ))}
      </Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  block: { alignItems: 'flex-start' },
  marker: { flexShrink: 0 },
  // iOS does not slant a font that has no italic face, so emphasis is underlined there.
  italic: Platform.OS === 'ios' ? { textDecorationLine: 'underline' } : { fontStyle: 'italic' },
});
