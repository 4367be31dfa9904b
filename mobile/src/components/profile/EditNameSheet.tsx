import { nameSchema } from '@dinkbook/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { useAccount } from '../../context/appContexts';
import { useUser } from '../../hooks/useAccountSelector';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { DISPLAY_NAME_FIELD_PROPS } from '../account/displayNameFieldProps';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { useCloseSheet, useSheetDiscardGuard } from '../ui/useSheetState';

const resolver = yupResolver(object({ displayName: nameSchema }));

function NameForm() {
  const { actions } = useAccount();
  const closeSheet = useCloseSheet();
  const form = useForm({ defaultValues: { displayName: useUser().displayName ?? '' }, resolver });
  useSheetDiscardGuard(form.formState.isDirty);
  const submit = useFormSubmit(
    form,
    (values) => actions.updateUser(values).then(closeSheet),
    'displayName',
  );
  return (
    <>
      <FormTextField
        {...DISPLAY_NAME_FIELD_PROPS}
        control={form.control}
        onSubmitEditing={submit.run}
      />
      <Button label="Save" onPress={submit.run} />
    </>
  );
}

export function EditNameSheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="Display name" onClose={onClose}>
      <NameForm />
    </Sheet>
  );
}
