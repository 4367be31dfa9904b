import { courtSuggestionSchema } from '@dinkbook/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useQueryClient } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';

import { CourtSettingPicker } from '../components/courts/CourtSettingPicker';
import { AppText } from '../components/ui/AppText';
import { Button } from '../components/ui/Button';
import { FormError } from '../components/ui/FormError';
import { FormTextField, NAME_INPUT_PROPS } from '../components/ui/FormTextField';
import { StackHeader } from '../components/ui/Header';
import { Screen, ScrollBody } from '../components/ui/Screen';
import { showToast } from '../components/ui/toast';
import { useAccount } from '../context/appContexts';
import { COURTS_QUERY_KEY } from '../hooks/useCourtSearch';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useFormSubmit } from '../hooks/useFormSubmit';
import type { ScreenProps } from '../navigation/routes';

export function SuggestCourtScreen({ navigation }: ScreenProps<'SuggestCourt'>) {
  const { requests } = useAccount();
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: yupResolver(courtSuggestionSchema),
    defaultValues: { name: '', address: '', bookingUrl: '', indoor: 'unknown' },
  });
  const { isDirty } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  const submission = useFormSubmit(form, async (suggestion) => {
    const court = await requests.suggestCourt(suggestion);
    void queryClient.invalidateQueries({ queryKey: [COURTS_QUERY_KEY] });
    showToast('Suggestion sent. Thanks!');
    disableDiscardGuard();
    // The user may have closed the form while the request was in flight.
    if (navigation.isFocused()) navigation.replace('CourtDetail', { court });
  });

  return (
    <Screen
      header={<StackHeader title="Suggest a court" isModal />}
      footer={
        <>
          <FormError control={form.control} />
          <Button
            label="Send suggestion"
            isLoading={submission.isPending}
            onPress={submission.run}
          />
        </>
      }
    >
      <ScrollBody>
        <AppText color="muted">
          You can use it right away. Other players will find it once it’s approved.
        </AppText>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={form.control}
          name="name"
          label="Court name"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('address')}
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={form.control}
          name="address"
          label="Address"
          helpText="Street and town, so it can go on the map."
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('bookingUrl')}
        />
        <FormTextField
          control={form.control}
          name="bookingUrl"
          label="Booking link (optional)"
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Controller
          control={form.control}
          name="indoor"
          render={({ field }) => (
            <CourtSettingPicker value={field.value} onChange={field.onChange} />
          )}
        />
      </ScrollBody>
    </Screen>
  );
}
