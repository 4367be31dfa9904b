import { Portal, PortalProvider } from '@gorhom/portal';
import {
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { createRequiredContext } from '../../context/createRequiredContext';
import { useBackHandler } from '../../hooks/useBackHandler';
import { layout } from './layout';
import { hideToast } from './toast';

const [SetOverlayCountContext, useSetOverlayCount] =
  createRequiredContext<Dispatch<SetStateAction<number>>>('SetOverlayCountContext');

/** Draws overlays above its children, and hides the children from screen readers meanwhile. */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        {/* A collapsible view would re-parent the native screens when aria-hidden changes. */}
        <View aria-hidden={overlayCount > 0} collapsable={false} style={layout.fill}>
          {children}
        </View>
      </PortalProvider>
    </SetOverlayCountContext>
  );
}

interface OverlayProps extends PropsWithChildren {
  role: 'dialog' | 'alertdialog';
  label: string;
  /** Called on Android's Back and on VoiceOver's escape gesture. */
  onRequestClose: () => void;
}

export function Overlay({ role, label, onRequestClose, children }: OverlayProps) {
  const setOverlayCount = useSetOverlayCount();
  // The portal host renders its portals as an array, so each needs a key.
  const portalKey = useId();
  useBackHandler(onRequestClose);
  // An earlier toast would cover the overlay's controls.
  useEffect(() => hideToast(), []);
  useEffect(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [setOverlayCount]);

  return (
    <Portal>
      <View
        key={portalKey}
        role={role}
        aria-modal
        // View maps no aria-modal to the native prop.
        accessibilityViewIsModal
        collapsable={false}
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
