import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';

type Props = {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
  'aria-label'?: string;
  onPress: () => void;
};

export function ActionRow({ icon, isDestructive = false, ...rowProps }: Props): ReactElement {
  return (
    <Row
      titleColor={isDestructive ? 'error' : 'text'}
      leading={<Icon name={icon} color={isDestructive ? 'error' : 'accent'} size={22} />}
      {...rowProps}
    />
  );
}
