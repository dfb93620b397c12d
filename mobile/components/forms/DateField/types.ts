import type { IsoDate } from '@keenwell/domain/calendar';
import type { FieldProps } from '../Field';

export interface DateFieldProps extends FieldProps {
  /** An empty string while no date is chosen. */
  value: IsoDate;
  onChange: (value: IsoDate) => void;
}
