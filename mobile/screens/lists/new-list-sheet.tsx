import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useField } from '@/hooks/use-field';
import { parseName } from '@/lib/names';
import { formatCount } from '@/lib/text';
import { createList, duplicateList } from '@/services/database/repositories/lists';
import type { ListSummary } from '@/types/domain';

const showList = (listId: string): void => router.push(`/lists/${listId}`);

export function NewListSheet({ lists }: { lists: ListSummary[] }): ReactElement {
  const runCreateList = useDatabaseMutation(createList);
  const runDuplicateList = useDatabaseMutation(duplicateList);
  const nameField = useField('', parseName);
  const [sourceListId, setSourceListId] = useState<string | null>(null);
  const [firstList] = lists;

  function submit(): void {
    const name = nameField.validate()?.name;
    if (!name) return;
    if (sourceListId) runDuplicateList({ sourceListId, name }, { onSuccess: showList });
    else runCreateList({ name }, { onSuccess: showList });
  }

  return (
    <Sheet
      title="New list"
      hasUnsavedChanges={nameField.isDirty}
      footer={<Button label="Create list" onPress={submit} />}
    >
      <TextField
        label="Name"
        placeholder="Weekly shop"
        autoFocus
        onSubmitEditing={submit}
        {...nameField.inputProps}
      />
      <ChipGroup>
        <Chip label="Blank" isSelected={!sourceListId} onPress={() => setSourceListId(null)} />
        {firstList && (
          <Chip
            label="Duplicate…"
            isSelected={sourceListId !== null}
            onPress={() => setSourceListId(firstList.id)}
          />
        )}
      </ChipGroup>
      {sourceListId && (
        <RowGroup>
          {lists.map((list) => (
            <Row
              key={list.id}
              role="radio"
              aria-checked={list.id === sourceListId}
              title={list.name}
              subtitle={formatCount(list.itemCount, 'item')}
              trailing={list.id === sourceListId && <Icon name="checkmark" />}
              onPress={() => setSourceListId(list.id)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
