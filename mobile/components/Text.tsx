import type { ReactNode } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { useSizes } from '../hooks/useSizes';
import { type ColorName, colors, fonts, type TextVariant } from '../theme';

const BOLD_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

interface Props extends TextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  isBold = BOLD_VARIANTS.includes(variant),
  isCentered,
  headingLevel,
  style,
  ...props
}: Props) {
  const fontSize = useSizes().font[variant];
  const textStyle: TextStyle = {
    color: colors[color],
    fontFamily: isBold ? fonts.bold : fonts.regular,
    fontSize,
    lineHeight: Math.round(fontSize * 1.3),
    textAlign: isCentered ? 'center' : undefined,
    flexShrink: 1,
  };
  return (
    <PaperText
      {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
      {...props}
      style={[textStyle, style]}
    />
  );
}

export function Caption(props: Props) {
  return <Text variant="caption" color="secondary" {...props} />;
}

export function Heading(props: Props) {
  return <Text variant="heading" headingLevel={2} {...props} />;
}
