import { createPhoneSchema, nameSchema, type UserPayload } from '@dinkbook/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';

import { ContactCodeEntry } from '../components/account/ContactCodeEntry';
import { DISPLAY_NAME_FIELD_PROPS } from '../components/account/displayNameFieldProps';
import { AppText } from '../components/ui/AppText';
import { Button, ButtonRow } from '../components/ui/Button';
import { FormError } from '../components/ui/FormError';
import { FormTextField } from '../components/ui/FormTextField';
import { TabHeader } from '../components/ui/Header';
import { layout } from '../components/ui/layout';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { showToast } from '../components/ui/toast';
import { useAccount, useAdapters } from '../context/appContexts';
import { useUser } from '../hooks/useAccountSelector';
import { useAction } from '../hooks/useAction';
import { useFormSubmit } from '../hooks/useFormSubmit';
import { describePhoneUse } from '../format/contacts';

export function FirstRunScreen() {
  const { actions, requests } = useAccount();
  const { regionCode } = useAdapters().region;
  const user = useUser();
  // Saving the name leaves this screen, so it waits until the phone is proved or skipped.
  const [unverifiedProfile, setUnverifiedProfile] = useState<{
    displayName: string;
    phone: string;
  } | null>(null);

  const form = useForm({
    defaultValues: { displayName: user.displayName ?? '', phone: user.phone },
    resolver: yupResolver(
      object({
        displayName: nameSchema,
        phone: createPhoneSchema(regionCode).nullable().defined(),
      }),
    ),
  });

  async function completeFirstRun(profile: UserPayload) {
    await actions.updateUser(profile);
    await actions.updatePreferences({ needsProfileReview: false });
  }

  const saveProfile = useAction(completeFirstRun);
  const submit = useFormSubmit(form, async ({ displayName, phone }) => {
    if (phone !== null && user.canVerifyPhone) {
      try {
        await requests.requestContactCode({ phone });
        setUnverifiedProfile({ displayName, phone });
        return;
      } catch {
        showToast('Couldn’t text you a code. Confirm your phone later in Profile.', {
          isError: true,
        });
      }
    }
    await completeFirstRun({ displayName, phone });
  });

  if (unverifiedProfile) {
    const { displayName, phone } = unverifiedProfile;
    return (
      <Screen
        header={<TabHeader title="Confirm your phone" />}
        footer={
          <ButtonRow>
            <Button
              label="Change number"
              variant="secondary"
              onPress={() => setUnverifiedProfile(null)}
              style={layout.fill}
            />
            <Button
              label="Skip for now"
              variant="secondary"
              onPress={() => saveProfile.run(unverifiedProfile)}
              style={layout.fill}
            />
          </ButtonRow>
        }
      >
        <ContactCodeEntry contact={{ phone }} onVerified={() => saveProfile.run({ displayName })} />
      </Screen>
    );
  }

  return (
    <Screen
      header={<TabHeader title="Welcome to Dinkbook" />}
      footer={<Button label="Continue" isLoading={submit.isPending} onPress={submit.run} />}
    >
      <ScrollBody>
        <AppText color="muted">What do they call you on court?</AppText>
        <FormTextField
          {...DISPLAY_NAME_FIELD_PROPS}
          control={form.control}
          onSubmitEditing={submit.run}
        />
        <FormTextField
          control={form.control}
          name="phone"
          label="Phone (optional)"
          helpText={describePhoneUse(user)}
          inputMode="tel"
          autoComplete="tel"
          onSubmitEditing={submit.run}
        />
        <FormError control={form.control} />
      </ScrollBody>
    </Screen>
  );
}
