import type { ReactElement } from 'react';

import { CategoryIcon } from '@/components/category-icon';
import { Icon } from '@/components/ui/icon';
import { RadioRow } from '@/components/ui/radio-row';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { CATEGORY_LABELS } from '@/constants/categories';
import { useCloseOverlay, useOpenOverlay } from '@/contexts/overlay-context';
import { useSettings } from '@/contexts/settings-context';
import type { Category } from '@/types/domain';

type Props = { category: Category; onChange: (category: Category) => void };

export function CategorySheet({ category, onChange }: Props): ReactElement {
  const { aisleOrder } = useSettings();
  const closeOverlay = useCloseOverlay();
  return (
    <Sheet title="Aisle" subtitle="Applies to this product everywhere">
      <RowGroup>
        {aisleOrder.map((option) => (
          <RadioRow
            key={option}
            isSelected={option === category}
            title={CATEGORY_LABELS[option]}
            leading={<CategoryIcon category={option} />}
            onPress={() => {
              closeOverlay();
              onChange(option);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** A row that shows `category` and opens the aisle choices. */
export function CategoryPicker(props: Props): ReactElement {
  const openOverlay = useOpenOverlay();
  return (
    <Row
      aria-label={`Aisle: ${CATEGORY_LABELS[props.category]}`}
      title={CATEGORY_LABELS[props.category]}
      subtitle="Aisle"
      leading={<CategoryIcon category={props.category} />}
      trailing={<Icon name="chevron-forward" color="textSecondary" />}
      onPress={() => openOverlay(<CategorySheet {...props} />)}
    />
  );
}
