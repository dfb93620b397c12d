import { createContext, type ReactNode, use } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useSizes } from '../hooks/useSizes';
import { type ColorName, colors, layout, radii, spacing, tints } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: 'inverse', backgroundColor: colors.action, borderColor: colors.action },
  secondary: { text: 'action', backgroundColor: colors.card, borderColor: colors.action },
  danger: { text: 'concern', backgroundColor: colors.card, borderColor: colors.concern },
  quiet: { text: 'action', backgroundColor: tints.action, borderColor: tints.action },
} as const;

interface Props {
  label: string;
  /** For a `label` that is ambiguous without its surroundings. It must contain `label`. */
  accessibilityLabel?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isBusy?: boolean;
  onPress: () => void;
}

const ButtonRowContext = createContext(false);

export function Button({
  label,
  accessibilityLabel,
  icon,
  variant = 'primary',
  isBusy = false,
  onPress,
}: Props) {
  const { controlHeight, font } = useSizes();
  const isInRow = use(ButtonRowContext);
  const { text, ...colorStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, colorStyle, { minHeight: controlHeight }, isInRow && styles.buttonInRow]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isBusy && <Icon name={icon} color={text} size={font.body + 2} />}
      <Text isBold isCentered color={text}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Places buttons side by side, and wraps them when they do not fit. Without `canWrap`, their labels wrap instead. */
export function ButtonRow({ children, canWrap = true }: { children: ReactNode; canWrap?: boolean }) {
  return (
    <Row canWrap={canWrap} gap="small" style={styles.row}>
      <ButtonRowContext value>{children}</ButtonRowContext>
    </Row>
  );
}

export function IconButton({
  label,
  icon,
  color,
  onPress,
}: {
  label: string;
  icon: IconName;
  color?: ColorName;
  onPress: () => void;
}) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color={color} size={28} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    minWidth: layout.minTarget,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.small,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  row: { alignItems: 'stretch' },
  buttonInRow: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  iconButton: {
    width: layout.minTarget,
    height: layout.minTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
