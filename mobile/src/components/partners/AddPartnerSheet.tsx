import { useState } from 'react';

import { useAccount, useAdapters } from '../../context/appContexts';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useCloseSheet, useSheetDiscardGuard } from '../ui/useSheetState';
import { PartnerFields, usePartnerForm } from './PartnerFields';

interface AddPartnerFormProps {
  initialName?: string;
  /** Links the new partner, without a contact, to an account met in a shared session. */
  playedWithUserId?: string;
  onAdded: (partnerId: string) => void;
}

function AddPartnerForm({ initialName = '', playedWithUserId, onAdded }: AddPartnerFormProps) {
  const { actions } = useAccount();
  const [partnerId] = useState(useAdapters().createId);
  const closeSheet = useCloseSheet();
  const form = usePartnerForm({ name: initialName, email: null, phone: null });
  useSheetDiscardGuard(form.formState.isDirty);
  const submit = useFormSubmit(form, async (values) => {
    await actions.savePartner({ ...values, id: partnerId, playedWithUserId });
    closeSheet();
    onAdded(partnerId);
  });
  return (
    <>
      <PartnerFields form={form} autoFocus onSubmit={submit.run} />
      <Button label="Add partner" onPress={submit.run} />
    </>
  );
}

export function AddPartnerSheet({
  onClose,
  ...formProps
}: AddPartnerFormProps & { onClose: () => void }) {
  return (
    <Sheet title="New partner" onClose={onClose}>
      <AddPartnerForm {...formProps} />
    </Sheet>
  );
}
