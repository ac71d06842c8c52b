import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export type FormControl<Values extends FieldValues, Output> = Control<Values, unknown, Output>;

export interface FieldProps<Values extends FieldValues, Output> {
  control: FormControl<Values, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}
