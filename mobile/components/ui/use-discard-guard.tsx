import { DiscardChangesDialog } from '@/components/ui/discard-changes-dialog';
import { useOpenOverlay } from '@/contexts/overlay-context';

/** Returns a function that calls `onDiscard`, first asking if `hasUnsavedChanges`. */
export function useDiscardGuard(hasUnsavedChanges: boolean): (onDiscard: () => void) => void {
  const openOverlay = useOpenOverlay();

  return (onDiscard) => {
    if (hasUnsavedChanges) openOverlay(<DiscardChangesDialog onDiscard={onDiscard} />);
    else onDiscard();
  };
}
