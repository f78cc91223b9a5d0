import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/services/services';

/** A calendar in the layout on iOS, and the system's dialog on Android. */
export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={props.date}
      maximumDate={props.maximumDate}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
      onValueChange={(_event, date) => props.onSelect(date)}
      onDismiss={props.onDismiss}
    />
  );
}
