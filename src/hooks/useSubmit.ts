import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { applyServerError, type ServerErrorOptions } from '../utils/formErrors';

/** Returns a handler that validates, calls `save` once at a time, and shows its failure in the form. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  errorOptions?: ServerErrorOptions<Values>,
): () => void {
  const { isSubmitting } = form.formState;
  const submitForm = form.handleSubmit(async values => {
    try {
      await save(values);
    } catch (error) {
      applyServerError(form, error, errorOptions);
    }
  });

  return () => {
    if (!isSubmitting) {
      void submitForm();
    }
  };
}
