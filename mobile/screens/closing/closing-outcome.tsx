import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_LABELS, OutcomeIcon } from '@/components/outcome-icon';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { StatusNote } from '@/components/ui/status-note';
import { useMoneyFormat } from '@/contexts/settings-context';
import type { ClosingResult } from '@/lib/closing';
import { findInference, type ClosingDraft } from '@/lib/closing-draft';
import { describeOutcome } from '@/lib/closing-text';

type Props = {
  draft: ClosingDraft;
  result: ClosingResult;
  onCorrect: (itemId: string) => void;
  onInferenceChange: (isAccepted: boolean) => void;
};

/** What saving `draft` would teach, with the choices about an inferred price. */
export function ClosingOutcome({
  draft,
  result,
  onCorrect,
  onInferenceChange,
}: Props): ReactElement {
  const format = useMoneyFormat();
  const inference = findInference(draft);
  return (
    <View>
      <StatusNote
        icon={<OutcomeIcon outcome={result.outcome} />}
        title={OUTCOME_LABELS[result.outcome]}
        message={describeOutcome(draft, result, format)}
      />
      {inference && (
        <View style={styles.choices}>
          <ChipGroup>
            <Chip label="Correct it" onPress={() => onCorrect(inference.item.id)} />
            <Chip
              label={draft.isInferenceAccepted ? 'Leave it out' : 'Use it'}
              onPress={() => onInferenceChange(!draft.isInferenceAccepted)}
            />
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

// Lines the chips up with the note's text.
const styles = StyleSheet.create({ choices: { marginTop: 4, marginLeft: 34 } });
