import { Field, useInputStyle } from '../Field';
import type { DateFieldProps } from './types';

export function DateField({ value, onChange, ...field }: DateFieldProps) {
  const style = { ...useInputStyle(field.error), boxSizing: 'border-box', width: '100%' } as const;
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </Field>
  );
}
