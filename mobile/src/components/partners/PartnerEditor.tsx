import type { Partner } from '@dinkbook/core';

import { useAccount } from '../../context/appContexts';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useAppNavigation } from '../../navigation/routes';
import { RefusalNotice } from '../sync/RefusalNotice';
import { Button } from '../ui/Button';
import type { DialogRequest } from '../ui/Dialog';
import { useDialog } from '../ui/DialogProvider';
import { StackHeader } from '../ui/Header';
import { Screen, ScrollBody } from '../ui/Screen';
import { showToast } from '../ui/toast';
import { PartnerFields, usePartnerForm, type PartnerFormValues } from './PartnerFields';
import { PartnerLinkNotice } from './PartnerLinkNotice';

function changesLinkingContact(partner: Partner, values: PartnerFormValues): boolean {
  const { linkSource } = partner;
  return (
    (linkSource === 'email' || linkSource === 'phone') && values[linkSource] !== partner[linkSource]
  );
}

function createSamePersonQuestion({ name }: Partner): DialogRequest<'same' | 'different'> {
  return {
    title: 'Is this still the same person?',
    message: `You changed the contact that linked ${name}. If it belonged to someone else, that person loses your sessions together.`,
    choices: [
      { value: 'same', label: 'Yes, same person' },
      { value: 'different', label: 'No, someone else', variant: 'destructive' },
    ],
  };
}

function createDeleteQuestion({
  name,
  linkedUserId,
}: Partner): DialogRequest<'delete' | 'wrongPerson'> {
  const title = `Delete ${name}?`;
  const message = 'Your past sessions stay, and show “Former partner”.';
  const deleteChoice = { value: 'delete', label: 'Delete', variant: 'destructive' } as const;
  if (!linkedUserId) {
    return {
      title,
      message: `${message} They won’t get the credit if they join later.`,
      choices: [deleteChoice],
    };
  }
  return {
    title,
    message: `${message} They keep their credit, unless you linked the wrong person.`,
    choices: [
      deleteChoice,
      { value: 'wrongPerson', label: 'This was the wrong person', variant: 'destructive' },
    ],
  };
}

export function PartnerEditor({ partner }: { partner: Partner }) {
  const { actions } = useAccount();
  const navigation = useAppNavigation();
  const { askChoice } = useDialog();
  const form = usePartnerForm(partner);
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  function closeEditor() {
    disableDiscardGuard();
    navigation.goBack();
  }

  const submit = useFormSubmit(form, async (values) => {
    const identity = changesLinkingContact(partner, values)
      ? await askChoice(createSamePersonQuestion(partner))
      : 'unchanged';
    if (identity === null) return;
    const playedWithUserId = identity === 'same' ? partner.linkedUserId : undefined;
    await actions.savePartner({ ...values, id: partner.id, playedWithUserId });
    closeEditor();
    showToast('Partner saved');
  });

  const deletePartner = useAction(async () => {
    const choice = await askChoice(createDeleteQuestion(partner));
    if (choice === null) return;
    closeEditor();
    await actions.deletePartner(partner.id, { wasWrongPerson: choice === 'wrongPerson' });
    showToast('Partner deleted');
  });

  return (
    <Screen
      header={<StackHeader title={partner.name} />}
      footer={<Button label="Save" onPress={submit.run} />}
    >
      <ScrollBody>
        <RefusalNotice recordId={partner.id} isEditorOpen />
        <PartnerLinkNotice partner={partner} />
        <PartnerFields form={form} onSubmit={submit.run} />
        <Button
          label="Delete partner"
          icon="trash-outline"
          variant="destructive"
          isCompact
          onPress={deletePartner.run}
        />
      </ScrollBody>
    </Screen>
  );
}
