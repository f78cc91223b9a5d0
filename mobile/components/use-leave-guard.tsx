import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { DiscardChangesDialog } from '@/components/ui/discard-changes-dialog';
import { goBack } from '@/components/ui/screen-header';
import { useOpenOverlay } from '@/contexts/overlay-context';

/**
 * While `hasUnsavedChanges`, asks before any navigation removes the screen: the back button, the
 * iOS gesture or Android's back. A replacement follows a save, so it passes.
 * Returns the function that leaves without asking.
 */
export function useLeaveGuard(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const resumeNavigation = (): void => navigation.dispatch(data.action);
    if (isLeavingRef.current || data.action.type === 'REPLACE') resumeNavigation();
    else openOverlay(<DiscardChangesDialog onDiscard={resumeNavigation} />);
  });

  return () => {
    if (isLeavingRef.current) return;
    isLeavingRef.current = true;
    goBack();
  };
}
