// Connects the kit's inputs to react-hook-form.

import { type ComponentProps, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPermanentError } from '../../services/http';
import { ErrorBanner } from '../Banner';
import { Button, ButtonRow } from '../Button';
import { Dialog, LeaveDialog } from '../Dialog';
import type { IconName } from '../Icon';
import { Row } from '../Layout';
import { RadioGroup, type RadioGroupProps } from './Choice';
import { DateField } from './DateField/DateField';
import type { FieldProps } from './Field';
import { TextField, type TextFieldProps } from './TextField';

interface ControlledProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<Values, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: ControlledProps<Values, Output> & FieldProps) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...props}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** Two date fields, side by side where there is room. */
export function FormDateRange<Values extends FieldValues, Output>({
  control,
  fromName,
  toName,
}: Pick<ControlledProps<Values, Output>, 'control'> & Record<'fromName' | 'toName', FieldPath<Values>>) {
  const { t } = useTranslation();
  return (
    <Row canWrap style={styles.dateRange}>
      <View style={styles.date}>
        <FormDateField control={control} name={fromName} label={t('common.firstDay')} />
      </View>
      <View style={styles.date}>
        <FormDateField control={control} name={toName} label={t('common.lastDay')} />
      </View>
    </Row>
  );
}

export function FormRadioGroup<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  onChange,
  ...props
}: ControlledProps<Values, Output> &
  Omit<RadioGroupProps<Value>, 'value' | 'onChange'> & { onChange?: (value: Value) => void }) {
  const { field, fieldState } = useController({ control, name });
  function handleChange(value: Value) {
    field.onChange(value);
    onChange?.(value);
  }
  return (
    <RadioGroup {...props} value={field.value} onChange={handleChange} error={fieldState.error?.message} />
  );
}

interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges: boolean;
  error: unknown;
}

/** The form's error, if it has one, above its submit button. */
export function SubmitButton({ form, label, icon }: { form: Submission; label: string; icon?: IconName }) {
  return (
    <>
      <ErrorBanner error={form.error} onRetry={isPermanentError(form.error) ? undefined : form.submit} />
      <Button label={label} icon={icon} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

/** Android's Back and the Escape key ask before they discard changes. Cancel does not. */
export function FormDialog({
  form,
  title,
  submitLabel,
  onClose,
  children,
}: ComponentProps<typeof Dialog> & { form: Submission; submitLabel: string }) {
  const { t } = useTranslation();
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);
  return (
    <Dialog title={title} onClose={form.hasUnsavedChanges ? () => setIsConfirmingClose(true) : onClose}>
      {children}
      <ErrorBanner error={form.error} />
      <ButtonRow>
        <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
        <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
      </ButtonRow>
      {isConfirmingClose && <LeaveDialog onClose={() => setIsConfirmingClose(false)} onConfirm={onClose} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dateRange: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 220 },
});
