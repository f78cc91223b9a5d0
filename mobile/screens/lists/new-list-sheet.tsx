import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { QueryView } from '@/components/ui/query-view';
import { RadioRow } from '@/components/ui/radio-row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useSettings } from '@/contexts/settings-context';
import { useDatabaseMutation } from '@/hooks/use-database-mutation';
import { useField } from '@/hooks/use-field';
import { useSuggestions } from '@/hooks/use-suggestions';
import { getCopyName } from '@/lib/copy-name';
import { parseName } from '@/lib/names';
import { formatCount } from '@/lib/text';
import { SuggestionChecklist } from '@/screens/lists/suggestion-checklist';
import { showList } from '@/screens/lists/use-list-actions';
import { createList, duplicateList } from '@/services/database/repositories/lists';
import type { ListSummary } from '@/types/domain';

type Source = { kind: 'blank' | 'suggestions' } | { kind: 'duplicate'; list: ListSummary };

function getDefaultName(source: Source, lists: ListSummary[]): string {
  if (source.kind !== 'duplicate') return source.kind === 'suggestions' ? 'The usual' : '';
  const existingNames = lists.map((list) => list.name);
  return getCopyName(source.list.name, existingNames);
}

export function NewListSheet({ lists }: { lists: ListSummary[] }): ReactElement {
  const { suggestionsEnabled } = useSettings();
  const runCreateList = useDatabaseMutation(createList);
  const runDuplicateList = useDatabaseMutation(duplicateList);
  const suggestionsQuery = useSuggestions(null);
  const [source, setSource] = useState<Source>({ kind: 'blank' });
  const [excludedProductIds, setExcludedProductIds] = useState<string[]>([]);
  const nameField = useField(getDefaultName(source, lists), parseName);
  const [firstList] = lists;

  function selectSource(newSource: Source): void {
    // The keyboard would hide the choices, and these sources come with a name.
    if (newSource.kind !== 'blank') Keyboard.dismiss();
    setSource(newSource);
    if (nameField.text.trim() === '') nameField.reset();
  }

  function submit(): void {
    const name = nameField.validate()?.name;
    if (!name) return;
    if (source.kind === 'duplicate') {
      runDuplicateList({ sourceListId: source.list.id, name }, { onSuccess: showList });
      return;
    }
    const suggestedItems = source.kind === 'suggestions' ? suggestionsQuery.data?.items : [];
    if (!suggestedItems) return;
    const items = suggestedItems.filter((item) => !excludedProductIds.includes(item.productId));
    runCreateList({ name, items }, { onSuccess: showList });
  }

  return (
    <Sheet
      title="New list"
      hasUnsavedChanges={nameField.isDirty}
      footer={<Button label="Create list" onPress={submit} />}
    >
      <TextField
        label="Name"
        placeholder="e.g. Weekly shop"
        autoFocus
        onSubmitEditing={submit}
        {...nameField.inputProps}
      />
      {(firstList || suggestionsEnabled) && (
        <ChipGroup>
          <Chip
            label="Blank"
            isSelected={source.kind === 'blank'}
            onPress={() => selectSource({ kind: 'blank' })}
          />
          {firstList && (
            <Chip
              label="Duplicate…"
              isSelected={source.kind === 'duplicate'}
              onPress={() => selectSource({ kind: 'duplicate', list: firstList })}
            />
          )}
          {suggestionsEnabled && (
            <Chip
              label="From suggestions"
              isSelected={source.kind === 'suggestions'}
              onPress={() => selectSource({ kind: 'suggestions' })}
            />
          )}
        </ChipGroup>
      )}
      {source.kind === 'duplicate' && (
        <RowGroup>
          {lists.map((list) => (
            <RadioRow
              key={list.id}
              isSelected={list.id === source.list.id}
              title={list.name}
              subtitle={formatCount(list.itemCount, 'item')}
              onPress={() => selectSource({ kind: 'duplicate', list })}
            />
          ))}
        </RowGroup>
      )}
      {source.kind === 'suggestions' && (
        <QueryView query={suggestionsQuery}>
          {(suggestions) => (
            <SuggestionChecklist
              suggestions={suggestions}
              excludedProductIds={excludedProductIds}
              onToggle={(productId) => setExcludedProductIds(xor(excludedProductIds, [productId]))}
            />
          )}
        </QueryView>
      )}
    </Sheet>
  );
}
