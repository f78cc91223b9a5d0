import moment from 'moment';
import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/services';

const DAY_FORMAT = 'YYYY-MM-DD';

export function PreviewDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label="Day"
      defaultValue={moment(props.date).format(DAY_FORMAT)}
      max={moment(props.maximumDate).format(DAY_FORMAT)}
      onChange={({ target }) => target.value && props.onSelect(moment(target.value).toDate())}
      style={{ colorScheme: props.colorScheme, minHeight: 44, fontSize: 16 }}
    />
  );
}
