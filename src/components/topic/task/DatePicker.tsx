import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/tokens';
import { parseCalendarDate, toCalendarDate } from '@/src/lib/model/dueDates';

import type { DatePickerProps } from './datePickerProps';

/** The inline calendar of iOS. It stays open after a pick, because turning its month wheel also picks. */
export function DatePicker({ initialDate, onPick }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel="Due date"
      mode="date"
      display="inline"
      themeVariant="dark"
      accentColor={colors.accent}
      value={parseCalendarDate(initialDate)}
      onValueChange={(_event, date) => onPick(toCalendarDate(date))}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
