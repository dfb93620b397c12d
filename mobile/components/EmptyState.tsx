import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../theme';
import { type IconName, IconTile } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export function EmptyState({
  icon,
  tone = 'action',
  title,
  message,
}: {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
}) {
  return (
    <Column style={styles.container}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="secondary" isCentered>
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: 2 * spacing.gap, paddingHorizontal: spacing.small },
});
