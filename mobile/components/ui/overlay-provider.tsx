import { usePathname } from 'expo-router';
import uniqueId from 'lodash/uniqueId';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CloseOverlayContext, OpenOverlayContext } from '@/contexts/overlay-context';
import { useShowToast } from '@/contexts/toast-context';

type Overlay = { id: string; element: ReactElement };

type LayerProps = { overlay: Overlay; isTop: boolean; onClose: (overlayId: string) => void };

function OverlayLayer({ overlay, isTop, onClose }: LayerProps): ReactElement {
  const closeOverlay = useCallback(() => onClose(overlay.id), [onClose, overlay.id]);
  return (
    <View collapsable={false} aria-hidden={!isTop} style={StyleSheet.absoluteFill}>
      <CloseOverlayContext value={closeOverlay}>{overlay.element}</CloseOverlayContext>
    </View>
  );
}

/**
 * Holds the stack of sheets and dialogs. Only the top layer is exposed to screen readers. No layer
 * is `collapsable`, or each change of `aria-hidden` would detach and reattach its native children.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const showToast = useShowToast();
  const pathname = usePathname();
  const [previousPathname, setPreviousPathname] = useState(pathname);
  if (pathname !== previousPathname) {
    setPreviousPathname(pathname);
    setOverlays([]);
  }

  const openOverlay = useCallback(
    (element: ReactElement) => {
      Keyboard.dismiss();
      // A toast would cover the overlay, and its Undo would change the data that the overlay holds.
      showToast(null);
      const overlay = { id: uniqueId('overlay-'), element };
      // A double tap opens the same component twice in a row.
      setOverlays((stack) =>
        stack.at(-1)?.element.type === element.type ? stack : [...stack, overlay],
      );
    },
    [showToast],
  );
  const removeOverlay = useCallback((overlayId: string) => {
    setOverlays((stack) => stack.filter((overlay) => overlay.id !== overlayId));
  }, []);

  return (
    <OpenOverlayContext value={openOverlay}>
      <View collapsable={false} aria-hidden={overlays.length > 0} style={styles.content}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <OverlayLayer
          key={overlay.id}
          overlay={overlay}
          isTop={overlay === overlays.at(-1)}
          onClose={removeOverlay}
        />
      ))}
    </OpenOverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
