import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDialog } from '../components/ui/DialogProvider';

/** Returns a function that asks about unsaved input, and calls `discardInput` if the user agrees. */
export function useConfirmDiscard() {
  const { confirmAction } = useDialog();
  return function confirmDiscard(discardInput: () => void) {
    void confirmAction({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) discardInput();
    });
  };
}

/** Asks before a screen with unsaved input closes. Call the returned function after a save. */
export function useDiscardGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const closeScreen = () => navigation.dispatch(data.action);
    if (isDisabledRef.current) closeScreen();
    else confirmDiscard(closeScreen);
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
