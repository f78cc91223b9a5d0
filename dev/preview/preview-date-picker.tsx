import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/services';

/** Swedish dates are written `YYYY-MM-DD`, as a date input needs. */
const formatInputDay = (date: Date): string => date.toLocaleDateString('sv-SE');

export function PreviewDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Day"
      defaultValue={formatInputDay(props.date)}
      max={formatInputDay(props.maximumDate)}
      onChange={({ target }) => target.value && props.onSelect(new Date(`${target.value}T12:00`))}
      style={{ colorScheme: props.colorScheme, minHeight: 44, fontSize: 16 }}
    />
  );
}
