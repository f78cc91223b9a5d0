import { createContext, type ReactElement } from 'react';

import { useRequiredContext } from '@/contexts/use-required-context';

export type OpenOverlay = (element: ReactElement) => void;

export const OpenOverlayContext = createContext<OpenOverlay | null>(null);
export const CloseOverlayContext = createContext<(() => void) | null>(null);

/**
 * Returns the function that shows a sheet or dialog above everything else. The element keeps the
 * props it was opened with, so it reads live data through hooks. Navigation closes all overlays.
 */
export function useOpenOverlay(): OpenOverlay {
  return useRequiredContext(OpenOverlayContext, 'OpenOverlayContext');
}

/** Returns the function that closes the overlay containing this component. */
export function useCloseOverlay(): () => void {
  return useRequiredContext(CloseOverlayContext, 'CloseOverlayContext');
}
