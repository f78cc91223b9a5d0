import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useCloseOverlay } from '@/contexts/overlay-context';

export type MenuAction = {
  label: string;
  icon: IconName;
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
};

type Props = { title: string; subtitle?: string; actions: MenuAction[] };

/** A sheet of actions. It closes itself before an action runs. */
export function MenuSheet({ title, subtitle, actions }: Props): ReactElement {
  const closeOverlay = useCloseOverlay();
  return (
    <Sheet title={title} subtitle={subtitle}>
      <RowGroup>
        {actions.map(({ label, icon, description, isDestructive, onPress }) => (
          <Row
            key={label}
            aria-label={label}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'error' : 'text'}
            leading={<Icon name={icon} color={isDestructive ? 'error' : 'accent'} size={22} />}
            onPress={() => {
              closeOverlay();
              onPress();
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
