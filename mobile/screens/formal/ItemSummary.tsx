import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Appearance, IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Caption, Text } from '../../components/Text';

/** A goal or an activity inside a card. `children` are its status pills, which wrap below it on a narrow screen. */
export function ItemSummary({
  title,
  lines,
  children,
  ...appearance
}: Appearance & { title: string; lines: string[]; children: ReactNode }) {
  return (
    <Row accessible style={styles.item}>
      <IconTile {...appearance} />
      <Row canWrap isFlexible gap="tiny" style={styles.content}>
        <Column gap="none" style={styles.text}>
          <Text isBold>{title}</Text>
          {lines.map((line) => (
            <Caption key={line}>{line}</Caption>
          ))}
        </Column>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  content: { justifyContent: 'space-between' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
