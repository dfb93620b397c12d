import type { ReactNode } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSizes } from '../../hooks/useSizes';
import { colors, fonts, radii, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Caption, Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A label above an input, and its error below it. */
export function Field({ label, hint, error, children }: FieldProps & { children: ReactNode }) {
  return (
    <Column gap="small">
      <Column gap="none">
        <Text isBold>{label}</Text>
        {hint ? <Caption>{hint}</Caption> : null}
      </Column>
      {children}
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="small" role="alert" aria-live="polite">
      <Icon name="alert-circle" color="concern" />
      <Caption isBold color="concern">
        {message}
      </Caption>
    </Row>
  );
}

export function useInputStyle(error: string | undefined) {
  const { controlHeight, font } = useSizes();
  return {
    minHeight: controlHeight,
    paddingLeft: spacing.gap,
    paddingRight: spacing.gap,
    borderWidth: 2,
    borderStyle: 'solid',
    borderColor: error ? colors.concern : colors.outline,
    borderRadius: radii.small,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: font.body,
  } as const;
}
