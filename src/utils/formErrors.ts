import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from '../services/api/apiError';
import { getErrorMessage, getFieldErrorMessage, type ErrorMessages } from './errorMessages';

export interface ServerErrorOptions<Values extends FieldValues> {
  /** Wording by error code; takes precedence over the shared wording. */
  messages?: ErrorMessages;
  /** The form field for an error code or for a server field that the form names differently. */
  fields?: Record<string, Path<Values>>;
}

type ErrorTarget<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

/** Shows a failed save beside the fields that caused it, or else in the form's `FormError`. */
export function applyServerError<Values extends FieldValues>(
  form: ErrorTarget<Values>,
  error: unknown,
  { messages, fields = {} }: ServerErrorOptions<Values> = {},
): void {
  const values = form.getValues();
  const isFormField = (name: string): name is Path<Values> => name in values;
  const setFieldError = (name: Path<Values>, message: string, shouldFocus = true) =>
    form.setError(name, { type: 'server', message }, { shouldFocus });

  if (error instanceof ApiError) {
    const fieldForCode = fields[error.code];
    if (fieldForCode) {
      setFieldError(fieldForCode, getErrorMessage(error, messages));
      return;
    }
    const matches = error.fieldErrors.flatMap(({ field, code }) => {
      const name = fields[field] ?? field;
      return isFormField(name) ? [{ name, message: getFieldErrorMessage(code, messages) }] : [];
    });
    matches.forEach(({ name, message }, index) => setFieldError(name, message, index === 0));
    if (matches.length > 0) {
      return;
    }
  }
  form.setError('root.server', { type: 'server', message: getErrorMessage(error, messages) });
}
