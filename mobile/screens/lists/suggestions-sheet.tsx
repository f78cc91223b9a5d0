import type { ReactElement } from 'react';

import { CategoryIcon } from '@/components/category-icon';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { IconIllustration } from '@/components/ui/illustration';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useSuggestions } from '@/hooks/use-suggestions';
import { estimateItems, formatEstimate } from '@/lib/estimate';
import { formatCount, joinDetails } from '@/lib/text';
import { formatSuggestionDetails, getNoSuggestionsText } from '@/screens/lists/suggestion-text';
import { addMissingListItems } from '@/services/database/repositories/list-items';

export function SuggestionsSheet({ listId }: { listId: string }): ReactElement {
  const format = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  const suggestionsQuery = useSuggestions(listId);
  const runAdd = useDatabaseMutation(addMissingListItems, { isRepeatable: true });
  const items = suggestionsQuery.data?.items ?? [];
  const estimate = estimateItems(items);
  const hasItems = items.length > 0;

  return (
    <Sheet
      title="Suggestions"
      subtitle={joinDetails(
        hasItems && `${formatCount(items.length, 'regular')} not on this list`,
        estimate.cents > 0 && formatEstimate(estimate, format),
      )}
      footer={
        hasItems && (
          <Button
            label="Add all"
            onPress={() => runAdd({ listId, items }, { onSuccess: closeOverlay })}
          />
        )
      }
    >
      <QueryView query={suggestionsQuery}>
        {({ recentTripCount }) =>
          hasItems ? (
            <RowGroup>
              {items.map((item) => (
                <Row
                  key={item.productId}
                  title={item.name}
                  subtitle={formatSuggestionDetails(item, recentTripCount, format.locale)}
                  leading={<CategoryIcon category={item.category} />}
                  trailing={
                    <Chip
                      label="Add"
                      accessibilityLabel={`Add ${item.name}`}
                      onPress={() => runAdd({ listId, items: [item] })}
                    />
                  }
                />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              illustration={<IconIllustration icon="sparkles-outline" />}
              {...getNoSuggestionsText(recentTripCount, false)}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
