import type { ReactElement } from 'react';

import { ActionRow } from '@/components/ui/action-row';
import type { IconName } from '@/components/ui/icon';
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
          <ActionRow
            key={label}
            aria-label={label}
            title={label}
            subtitle={description}
            icon={icon}
            isDestructive={isDestructive}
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
