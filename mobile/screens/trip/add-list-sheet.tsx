import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { QueryView } from '@/components/ui/query-view';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCloseOverlay } from '@/contexts/overlay-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { useListSummaries } from '@/hooks/use-lists';
import { formatListSummary } from '@/screens/trip/trip-labels';
import type { ListSummary } from '@/types/domain';

export function AddListSheet({
  onSelect,
}: {
  onSelect: (list: ListSummary) => void;
}): ReactElement {
  const format = useMoneyFormat();
  const closeOverlay = useCloseOverlay();
  const listsQuery = useListSummaries();

  function renderLists(lists: ListSummary[]): ReactElement {
    if (lists.length === 0) {
      return <Text color="textSecondary">No list has items yet. Make one in the Lists tab.</Text>;
    }
    return (
      <RowGroup>
        {lists.map((list) => (
          <Row
            key={list.id}
            aria-label={`Add ${list.name}`}
            title={list.name}
            subtitle={formatListSummary(list, format)}
            trailing={<Icon name="add" size={22} />}
            onPress={() => {
              closeOverlay();
              onSelect(list);
            }}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <Sheet title="Add a list" subtitle="Items already in the trip are added up">
      <QueryView query={listsQuery}>
        {(lists) => renderLists(lists.filter((list) => list.itemCount > 0))}
      </QueryView>
    </Sheet>
  );
}
