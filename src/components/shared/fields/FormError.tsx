import { useFormState, type FieldValues } from 'react-hook-form';

import { Notice } from '../Notice';
import type { FormControl } from './field.types';

/** A failed save that belongs to no single field. */
export function FormError<Values extends FieldValues, Output>({
  control,
}: {
  control: FormControl<Values, Output>;
}) {
  const message = useFormState({ control }).errors.root?.server?.message;
  return message ? <Notice tone="danger" message={message} /> : null;
}
