import { ApiError } from '../../src/services/api/apiError';
import { applyServerError, type ServerErrorOptions } from '../../src/utils/formErrors';

type Values = { phone: string; address: string };

function collectMessages(error: unknown, options?: ServerErrorOptions<Values>) {
  const setError = jest.fn();
  const getValues = jest.fn().mockReturnValue({ phone: '', address: '' });
  applyServerError<Values>({ getValues, setError }, error, options);
  return Object.fromEntries(setError.mock.calls.map(([name, { message }]) => [name, message]));
}

function createValidationError(field: string, code: string) {
  return new ApiError(422, { code: 'validation_failed', errors: [{ field, code }] });
}

test('a field error appears on its field in the user’s words', () => {
  expect(collectMessages(createValidationError('phone', 'invalid_phone'))).toEqual({
    phone: 'Enter 7 to 15 digits, with an optional +.',
  });
});

test('a server field can be mapped to a form field with another name', () => {
  const messages = collectMessages(createValidationError('dropLat', 'missing'), {
    fields: { dropLat: 'address' },
  });

  expect(messages).toEqual({ address: 'Fill this in.' });
});

test('an error on a field that the form lacks appears on the whole form', () => {
  expect(Object.keys(collectMessages(createValidationError('version', 'missing')))).toEqual([
    'root.server',
  ]);
});

test('the server’s technical detail is never shown', () => {
  const error = new ApiError(500, { code: 'internal_error', detail: 'KeyError: partner_id' });

  expect(collectMessages(error)['root.server']).toBe(
    'Something went wrong on our side. Try again in a moment.',
  );
});
