import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { reportError } from '@/src/lib/errorReporting';
import { parseCalendarDate, toCalendarDate } from '@/src/lib/model/dueDates';

import type { DatePickerProps } from './datePickerProps';

/** The system's date dialog. The library's component would reset it on every render of the parent. */
export function DatePicker({ initialDate, onPick, onClose }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseCalendarDate(initialDate),
      onValueChange(_event, date) {
        onPick(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: reportError,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}
