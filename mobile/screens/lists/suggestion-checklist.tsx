import type { ReactElement } from 'react';

import { LineTotal } from '@/components/line-total';
import { Card } from '@/components/ui/card';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { useMoneyFormat } from '@/contexts/settings-context';
import { getItemTotal } from '@/lib/estimate';
import { formatSuggestionDetails, getNoSuggestionsText } from '@/screens/lists/suggestion-text';
import type { Suggestions } from '@/services/database/repositories/suggestions';

type Props = {
  suggestions: Suggestions;
  excludedProductIds: string[];
  onToggle: (productId: string) => void;
};

/** The suggestions that a new list starts with. */
export function SuggestionChecklist({
  suggestions: { items, recentTripCount },
  excludedProductIds,
  onToggle,
}: Props): ReactElement {
  const { locale } = useMoneyFormat();
  if (items.length === 0) {
    const { title, message } = getNoSuggestionsText(recentTripCount, true);
    return (
      <Card>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {`${message} This list will start blank.`}
        </Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {items.map((item) => (
        <CheckboxRow
          key={item.productId}
          title={item.name}
          subtitle={formatSuggestionDetails(item, recentTripCount, locale)}
          isChecked={!excludedProductIds.includes(item.productId)}
          onChange={() => onToggle(item.productId)}
          trailing={<LineTotal cents={getItemTotal(item)} />}
        />
      ))}
    </RowGroup>
  );
}
