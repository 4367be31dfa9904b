import { useMemo, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

import { createRequiredContext } from '../../context/createRequiredContext';
import { Dialog, type DialogRequest } from './Dialog';

interface Confirmation extends Omit<DialogRequest, 'choices'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves with the chosen value, or null when the dialog is cancelled. */
  askChoice: <Value extends string>(request: DialogRequest<Value>) => Promise<Value | null>;
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
}

interface OpenDialog {
  request: DialogRequest;
  resolve: (value: string | null) => void;
}

const [DialogContext, useDialog] = createRequiredContext<Dialogs>('DialogContext');

export { useDialog };

function createDialogs(setOpenDialog: (dialog: OpenDialog | null) => void): Dialogs {
  const askChoice: Dialogs['askChoice'] = async (request) => {
    Keyboard.dismiss();
    const answer = await new Promise<string | null>((resolve) =>
      setOpenDialog({ request, resolve }),
    );
    setOpenDialog(null);
    return request.choices.find((choice) => choice.value === answer)?.value ?? null;
  };

  async function confirmAction({ confirmLabel, isDestructive, ...request }: Confirmation) {
    const variant = isDestructive ? 'destructive' : 'primary';
    const answer = await askChoice({
      ...request,
      choices: [{ value: 'confirm', label: confirmLabel, variant }],
    });
    return answer === 'confirm';
  }

  return { askChoice, confirmAction };
}

export function DialogProvider({ children }: PropsWithChildren) {
  const [openDialog, setOpenDialog] = useState<OpenDialog | null>(null);
  const dialogs = useMemo(() => createDialogs(setOpenDialog), []);
  return (
    <DialogContext value={dialogs}>
      {children}
      {openDialog && <Dialog request={openDialog.request} onAnswer={openDialog.resolve} />}
    </DialogContext>
  );
}
