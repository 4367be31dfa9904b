import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { Controller, useController, useForm, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useAdapters } from '../../context/appContexts';
import { formatDuration } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { useUser } from '../../hooks/useAccountSelector';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { PartnerPicker } from '../partners/PartnerPicker';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { ErrorText } from '../ui/ErrorText';
import { FormError } from '../ui/FormError';
import { StackHeader } from '../ui/Header';
import { SwitchRow } from '../ui/ListRow';
import { Screen, ScrollBody } from '../ui/Screen';
import { Section } from '../ui/Section';
import { ShortcutCard } from '../ui/ShortcutCard';
import { CourtPicker } from './CourtPicker';
import { DurationField } from './DurationField';
import { SameOutingNotice } from './SameOutingNotice';
import { createSessionFormSchema, type SessionFormValues } from './sessionFormValues';
import type { SessionTemplate } from './sessionTemplates';
import { SetsField } from './SetsField';
import { StartField } from './StartField';

function CourtField({ control }: { control: Control<SessionFormValues> }) {
  const { field, formState } = useController({ control, name: 'court' });
  return (
    <CourtPicker
      value={field.value}
      onChange={field.onChange}
      error={formState.errors.court?.courtText?.message}
    />
  );
}

interface SessionFormProps {
  title: string;
  sessionId: string;
  /** A round robin's players and sets come from its matches, so the form omits them. */
  isRoundRobin?: boolean;
  defaultValues: SessionFormValues;
  template?: SessionTemplate;
  /** False for a session from before Health sync was on, which never gets a workout. */
  isHealthEligible?: boolean;
  onSave: (values: SessionFormValues) => Promise<void>;
  onSaved: () => void;
}

export function SessionForm({
  title,
  sessionId,
  isRoundRobin = false,
  defaultValues,
  template,
  isHealthEligible = true,
  onSave,
  onSaved,
}: SessionFormProps) {
  const { clock, health } = useAdapters();
  const { healthSync } = useUser();
  const resolver = useMemo(() => yupResolver(createSessionFormSchema(clock)), [clock]);
  const form = useForm<SessionFormValues>({ defaultValues, resolver });
  const { control, formState } = form;
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const submit = useFormSubmit(form, async (values) => {
    await onSave(values);
    disableDiscardGuard();
    onSaved();
  });

  function applyTemplate({ court, partnerIds, durationMin }: SessionTemplate) {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('court', court, options);
    form.setValue('partnerIds', partnerIds, options);
    form.setValue('durationMin', durationMin, options);
  }

  const footer = (
    <>
      {!isRoundRobin && <SameOutingNotice control={control} sessionId={sessionId} />}
      <FormError control={control} />
      <Button label="Save" onPress={submit.run} />
    </>
  );

  return (
    <Screen header={<StackHeader title={title} isModal />} footer={footer}>
      <ScrollBody contentContainerStyle={styles.content}>
        {template && (
          <ShortcutCard
            icon="repeat"
            title="Same as last time"
            detail={joinDetails(
              template.court.courtText,
              template.partnerNames.join(', '),
              formatDuration(template.durationMin),
            )}
            onPress={() => applyTemplate(template)}
          />
        )}
        <Section title="Court">
          <CourtField control={control} />
        </Section>
        {!isRoundRobin && (
          <Section title="Partners">
            <Controller
              control={control}
              name="partnerIds"
              render={({ field, fieldState }) => (
                <>
                  <PartnerPicker selectedIds={field.value} onChange={field.onChange} />
                  <ErrorText message={fieldState.error?.message} />
                </>
              )}
            />
          </Section>
        )}
        <Section title="Duration and start">
          <DurationField control={control} />
          <StartField control={control} />
        </Section>
        {!isRoundRobin && <SetsField control={control} />}
        {health && healthSync && isHealthEligible && (
          <CardList>
            <Controller
              control={control}
              name="savesToHealth"
              render={({ field }) => (
                <SwitchRow
                  title="Save this one to Health"
                  subtitle="Turn off if your watch recorded it."
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </CardList>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.medium },
});
