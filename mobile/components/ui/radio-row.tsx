import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';

type Props = {
  title: string;
  subtitle?: ReactNode;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

/** One of a set of exclusive choices. */
export function RadioRow({ isSelected, ...rowProps }: Props): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="checkmark" />}
      {...rowProps}
    />
  );
}
