import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, layout, spacing } from '../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

/** A row inside a card that opens another screen. */
export function LinkRow({ children, onPress }: { children: ReactNode; onPress: () => void }) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Row canWrap isFlexible gap="tiny" style={styles.content}>
        {children}
      </Row>
      <Icon name="chevron-forward" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: layout.minTarget,
    paddingVertical: spacing.small,
    borderTopWidth: 1,
    borderTopColor: colors.track,
  },
  content: { justifyContent: 'space-between' },
});
