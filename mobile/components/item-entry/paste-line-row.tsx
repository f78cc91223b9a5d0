import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PasteLineSheet } from '@/components/item-entry/paste-line-sheet';
import { LineTotal } from '@/components/line-total';
import { CardSegment } from '@/components/ui/card';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useOpenOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import type { GroupEdges } from '@/lib/aisles';
import { getItemTotal } from '@/lib/estimate';
import { formatItemDetails } from '@/lib/item-details';
import { previewItem } from '@/lib/item-preview';
import { getNameKey } from '@/lib/names';
import type { PasteReviewLine } from '@/lib/paste-review';
import { joinDetails } from '@/lib/text';
import type { ProductMatch } from '@/services/database/repositories/product-catalog';

type Props = GroupEdges & {
  line: PasteReviewLine;
  /** Absent for a flagged line. */
  match: ProductMatch | undefined;
  onChange: (line: PasteReviewLine) => void;
};

export const PasteLineRow = memo(function PasteLineRow({
  line,
  match,
  onChange,
  ...edges
}: Props): ReactElement {
  const format = useMoneyFormat();
  const openOverlay = useOpenOverlay();
  const editLine = (): void => openOverlay(<PasteLineSheet line={line} onChange={onChange} />);

  if (line.status === 'flagged') {
    const color = line.isIncluded ? 'warning' : 'textSecondary';
    return (
      <CardSegment {...edges}>
        <Row
          title={line.text}
          isStruckThrough={!line.isIncluded}
          subtitle={
            <Text variant="caption" color={color}>
              {line.isIncluded ? line.reason : 'Left out'}
            </Text>
          }
          leading={
            <Icon
              name={line.isIncluded ? 'alert-circle' : 'remove-circle-outline'}
              color={color}
              size={28}
            />
          }
          trailing={<Icon name="chevron-forward" color="textSecondary" />}
          onPress={editLine}
        />
      </CardSegment>
    );
  }

  const name = match?.name ?? line.entry.name;
  const item = previewItem(line.entry, match?.product ?? null);
  return (
    <CardSegment {...edges}>
      <CheckboxRow
        title={name}
        subtitle={joinDetails(
          formatItemDetails(item, format),
          match?.product === null && 'new product',
          getNameKey(name) !== getNameKey(line.entry.name) && `for “${line.entry.name}”`,
          line.isChecked && 'already ticked',
        )}
        isChecked={line.isIncluded}
        onChange={(isIncluded) => onChange({ ...line, isIncluded })}
        trailing={
          <View style={styles.trailing}>
            <LineTotal
              cents={getItemTotal(item)}
              color={line.isIncluded ? 'text' : 'textSecondary'}
            />
            <IconButton
              icon="create-outline"
              variant="plain"
              label={`Edit ${name}`}
              onPress={editLine}
            />
          </View>
        }
      />
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginRight: -10,
  },
});
