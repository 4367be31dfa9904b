import { createPartnerFields, type PartnerPayload } from '@dinkbook/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object } from 'yup';

import { useAdapters } from '../../context/appContexts';
import { formatLinkableContactKinds } from '../../format/contacts';
import { useUser } from '../../hooks/useAccountSelector';
import { FormError } from '../ui/FormError';
import { EMAIL_INPUT_PROPS, FormTextField, NAME_INPUT_PROPS } from '../ui/FormTextField';

export type PartnerFormValues = Pick<PartnerPayload, 'name' | 'email' | 'phone'>;

export function usePartnerForm({ name, email, phone }: PartnerFormValues) {
  const { regionCode } = useAdapters().region;
  const resolver = useMemo(
    () => yupResolver(object(createPartnerFields(regionCode))),
    [regionCode],
  );
  return useForm<PartnerFormValues>({ defaultValues: { name, email, phone }, resolver });
}

interface PartnerFieldsProps {
  form: UseFormReturn<PartnerFormValues>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export function PartnerFields({ form, autoFocus, onSubmit }: PartnerFieldsProps) {
  const contactKinds = formatLinkableContactKinds(useUser());
  const sharedProps = {
    control: form.control,
    autoComplete: 'off',
    enterKeyHint: 'done',
    onSubmitEditing: onSubmit,
  } as const;
  return (
    <>
      <FormTextField
        {...sharedProps}
        {...NAME_INPUT_PROPS}
        name="name"
        label="Name"
        autoFocus={autoFocus}
        helpText="Other players in your sessions may see this name."
      />
      <FormTextField
        {...sharedProps}
        {...EMAIL_INPUT_PROPS}
        name="email"
        label="E-mail (optional)"
        helpText={`Their ${contactKinds} is what gets them the credit, even if they join later. Only you see it.`}
      />
      <FormTextField {...sharedProps} name="phone" label="Phone (optional)" inputMode="tel" />
      <FormError control={form.control} />
    </>
  );
}
