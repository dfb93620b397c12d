import DateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { formatLongDate } from '../../../i18n/dates';
import { getToday, toLocalDate } from '../../../services/clock';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { Field, useInputStyle } from '../Field';
import type { DateFieldProps } from './types';

export function DateField({ value, onChange, ...field }: DateFieldProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const displayedValue = value ? formatLongDate(value) : t('common.chooseDate');
  // On Android, a new handler resets the open picker to `value`, so a live update must not create one.
  const closePicker = useCallback(() => setIsPickerOpen(false), []);
  const selectDate = useCallback(
    (_event: unknown, date: Date) => {
      setIsPickerOpen(false);
      onChange(toLocalDate(date));
    },
    [onChange],
  );
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${displayedValue}`}
        onPress={() => setIsPickerOpen(!isPickerOpen)}
        style={[useInputStyle(field.error), styles.button]}
      >
        <Text>{displayedValue}</Text>
        <Icon name="calendar" color="action" />
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={moment(value || getToday()).toDate()}
          onDismiss={closePicker}
          onValueChange={selectDate}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
