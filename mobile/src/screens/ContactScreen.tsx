import { createPhoneSchema, emailSchema, type Contact } from '@dinkbook/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { ContactCodeEntry } from '../components/account/ContactCodeEntry';
import { Button } from '../components/ui/Button';
import { useDialog } from '../components/ui/DialogProvider';
import { EMAIL_INPUT_PROPS, FormTextField } from '../components/ui/FormTextField';
import { StackHeader } from '../components/ui/Header';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { showToast } from '../components/ui/toast';
import { useAccount, useAdapters } from '../context/appContexts';
import { describePhoneUse } from '../format/contacts';
import { useUser } from '../hooks/useAccountSelector';
import { useAction } from '../hooks/useAction';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useFormSubmit } from '../hooks/useFormSubmit';
import type { ScreenProps } from '../navigation/routes';

const EMAIL_HELP_TEXT =
  'We’ll send a code to it. From then on you sign in with it, and your linked partners stay linked.';

export function ContactScreen({ navigation, route }: ScreenProps<'Contact'>) {
  const isEmail = route.params.kind === 'email';
  const { actions, requests } = useAccount();
  const { regionCode } = useAdapters().region;
  const { confirmAction } = useDialog();
  const user = useUser();
  const [unverifiedContact, setUnverifiedContact] = useState<Contact | null>(null);
  const addressSchema = isEmail
    ? emailSchema.required('Enter your e-mail.')
    : createPhoneSchema(regionCode).required('Enter your phone number.');
  const form = useForm({
    defaultValues: { address: isEmail ? '' : (user.phone ?? '') },
    resolver: yupResolver(object({ address: addressSchema })),
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const needsCode = isEmail || user.canVerifyPhone;
  const title = isEmail ? 'E-mail' : 'Phone';

  function closeScreen(toastMessage: string) {
    disableDiscardGuard();
    // The user can leave while the server call is in flight.
    if (navigation.isFocused()) navigation.goBack();
    showToast(toastMessage);
  }

  async function submitAddress({ address }: { address: string }) {
    if (needsCode) {
      const contact = isEmail ? { email: address } : { phone: address };
      await requests.requestContactCode(contact);
      setUnverifiedContact(contact);
    } else {
      await actions.updateUser({ phone: address });
      closeScreen('Phone saved');
    }
  }

  const submit = useFormSubmit(form, submitAddress, 'address');
  const removePhone = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Remove your phone?',
      message: 'Partners who are already linked stay linked.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await actions.updateUser({ phone: null });
    closeScreen('Phone removed');
  });

  if (unverifiedContact) {
    return (
      <Screen
        header={<StackHeader title={title} />}
        footer={
          <Button
            label={isEmail ? 'Change e-mail' : 'Change number'}
            variant="secondary"
            onPress={() => setUnverifiedContact(null)}
          />
        }
      >
        <ContactCodeEntry
          contact={unverifiedContact}
          onVerified={() => closeScreen(`${title} confirmed`)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Button
          label={needsCode ? 'Send code' : 'Save'}
          isLoading={submit.isPending}
          onPress={submit.run}
        />
      }
    >
      <ScrollBody>
        <FormTextField
          {...(isEmail ? EMAIL_INPUT_PROPS : { inputMode: 'tel' })}
          control={form.control}
          name="address"
          label={isEmail ? 'New e-mail' : 'Phone number'}
          helpText={isEmail ? EMAIL_HELP_TEXT : describePhoneUse(user)}
          autoComplete={isEmail ? 'email' : 'tel'}
          autoFocus
          onSubmitEditing={submit.run}
        />
        {!isEmail && user.phone !== null && (
          <Button label="Remove phone" variant="destructive" isCompact onPress={removePhone.run} />
        )}
      </ScrollBody>
    </Screen>
  );
}
