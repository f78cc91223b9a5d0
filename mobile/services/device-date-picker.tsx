import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/services/services';

function InlineCalendar(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={props.date}
      maximumDate={props.maximumDate}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onSelect(date)}
    />
  );
}

/** The library's component would reset the open dialog to `props.date` on every render. */
function CalendarDialog(props: DatePickerProps): null {
  const selectDate = useEffectEvent(props.onSelect);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.date,
      maximumDate: props.maximumDate,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);
  return null;
}

export const DeviceDatePicker = Platform.OS === 'android' ? CalendarDialog : InlineCalendar;
