import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { ErrorText } from './ErrorText';

/** Shows the error that belongs to no field, such as a failed save. */
export function FormError<Input extends FieldValues, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}) {
  return <ErrorText message={useFormState({ control }).errors.root?.message} />;
}
