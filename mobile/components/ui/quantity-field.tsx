import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { UNIT_LABELS } from '@/lib/units';
import type { Unit } from '@/types/domain';

export function QuantityField({ unit, ...props }: TextFieldProps & { unit?: Unit }): ReactElement {
  return (
    <TextField
      keyboardType="decimal-pad"
      selectTextOnFocus
      suffix={unit && unit !== 'unit' ? UNIT_LABELS[unit] : undefined}
      {...props}
    />
  );
}
