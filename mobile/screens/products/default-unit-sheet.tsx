import type { ReactElement } from 'react';

import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { UNIT_NAMES } from '@/lib/units';
import {
  setDefaultUnit,
  type ProductDetail,
} from '@/services/database/repositories/product-detail';
import { UNITS } from '@/types/domain';

export function DefaultUnitSheet({ product }: { product: ProductDetail }): ReactElement {
  const closeOverlay = useCloseOverlay();
  const runSetDefaultUnit = useDatabaseMutation(setDefaultUnit);
  return (
    <Sheet title="Default unit" subtitle="For new rows, unless only another unit has a price">
      <RowGroup>
        {UNITS.map((unit) => (
          <RadioRow
            key={unit}
            isSelected={unit === product.defaultUnit}
            title={UNIT_NAMES[unit]}
            subtitle={product.currentPrices.some((price) => price.unit === unit) && 'Has a price'}
            onPress={() =>
              runSetDefaultUnit({ productId: product.id, unit }, { onSuccess: closeOverlay })
            }
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
