import { StyleSheet } from 'react-native';
import { useSizes } from '../../hooks/useSizes';
import { colors, radii, spacing, tints } from '../../theme';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Caption, Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceProps extends Omit<ChoiceOption<unknown>, 'value'> {
  role: keyof typeof ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function Choice({ role, label, description, isChecked, onPress }: ChoiceProps) {
  const { controlHeight } = useSizes();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.choice, { minHeight: controlHeight }, isChecked && styles.checked]}
    >
      <Icon
        name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
        color={isChecked ? 'action' : 'secondary'}
      />
      <Column gap="none" style={styles.text}>
        <Text isBold={Boolean(description)}>{label}</Text>
        {description ? <Caption>{description}</Caption> : null}
      </Column>
    </Touchable>
  );
}

export interface RadioGroupProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Places short options side by side. */
  isCompact?: boolean;
}

export function RadioGroup<Value extends string>({
  options,
  value: selectedValue,
  onChange,
  isCompact,
  ...field
}: RadioGroupProps<Value>) {
  return (
    <Field {...field}>
      <Column role="radiogroup" aria-label={field.label} gap="small" style={isCompact && styles.compactGroup}>
        {options.map(({ value, ...option }) => (
          <Choice
            key={value}
            role="radio"
            {...option}
            isChecked={value === selectedValue}
            onPress={() => onChange(value)}
          />
        ))}
      </Column>
    </Field>
  );
}

interface CheckboxGroupProps<Value> extends FieldProps {
  options: readonly ChoiceOption<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
  isCompact?: boolean;
}

export function CheckboxGroup<Value extends string>({
  options,
  values,
  onChange,
  isCompact,
  ...field
}: CheckboxGroupProps<Value>) {
  const toggleValue = (value: Value) =>
    onChange(values.includes(value) ? values.filter((other) => other !== value) : [...values, value]);
  return (
    <Field {...field}>
      <Column role="group" aria-label={field.label} gap="small" style={isCompact && styles.compactGroup}>
        {options.map(({ value, ...option }) => (
          <Choice
            key={value}
            role="checkbox"
            {...option}
            isChecked={values.includes(value)}
            onPress={() => toggleValue(value)}
          />
        ))}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    // In a wrapping row, short options form two even columns.
    minWidth: '47%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: 10,
    paddingVertical: spacing.small,
    borderWidth: 2,
    borderColor: colors.track,
    borderRadius: radii.small,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.action, backgroundColor: tints.action },
  text: { flexShrink: 1 },
  compactGroup: { flexDirection: 'row', flexWrap: 'wrap' },
});
