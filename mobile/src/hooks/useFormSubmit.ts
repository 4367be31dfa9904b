import { RefusalError } from '@dinkbook/core';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { getErrorMessage } from '../services/errors';
import { useAction } from './useAction';

/**
 * Returns the action that validates `form` and calls `onSubmit`. A rejection is shown beside the
 * field that it names, else beside `defaultErrorField`, else as the form's root error.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  onSubmit: (values: Output) => Promise<unknown>,
  defaultErrorField: Path<Input> | 'root' = 'root',
) {
  async function submitForm() {
    let result: unknown = false;
    await form.handleSubmit(async (values) => {
      result = await onSubmit(values);
    })();
    return result;
  }

  function showError(error: unknown) {
    const field = error instanceof RefusalError ? error.refusal.field : undefined;
    const isFormField = field !== undefined && field in form.getValues();
    form.setError(isFormField ? (field as Path<Input>) : defaultErrorField, {
      message: getErrorMessage(error),
    });
  }

  return useAction(submitForm, showError);
}
