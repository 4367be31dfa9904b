import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { createRequiredContext } from '../../context/createRequiredContext';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';

export const SHEET_ANIMATION_MS = 220;

interface SheetControls {
  closeSheet: () => void;
  setHasUnsavedInput: (hasUnsavedInput: boolean) => void;
}

const [SheetContext, useSheetControls] = createRequiredContext<SheetControls>('SheetContext');

export { SheetContext };

/** Returns the function with which a sheet's content closes it. */
export function useCloseSheet(): () => void {
  return useSheetControls().closeSheet;
}

/** Makes the enclosing sheet ask before the user dismisses it. */
export function useSheetDiscardGuard(hasUnsavedInput: boolean): void {
  const { setHasUnsavedInput } = useSheetControls();
  useEffect(() => {
    setHasUnsavedInput(hasUnsavedInput);
    return () => setHasUnsavedInput(false);
  }, [hasUnsavedInput, setHasUnsavedInput]);
}

export function useSheetState(onClosed: () => void) {
  const confirmDiscard = useConfirmDiscard();
  const [phase, setPhase] = useState<'opening' | 'open' | 'closing'>('opening');
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  const controls = useMemo(
    () => ({ closeSheet: () => setPhase('closing'), setHasUnsavedInput }),
    [],
  );
  const finishAnimation = useEffectEvent(() =>
    phase === 'closing' ? onClosed() : setPhase('open'),
  );

  useEffect(() => {
    if (phase === 'open') return;
    Keyboard.dismiss();
    const timeoutId = setTimeout(() => finishAnimation(), SHEET_ANIMATION_MS);
    return () => clearTimeout(timeoutId);
  }, [phase]);

  function requestClose() {
    if (hasUnsavedInput) confirmDiscard(controls.closeSheet);
    else controls.closeSheet();
  }

  return { phase, hasUnsavedInput, controls, requestClose };
}
