import { ApiError } from '../services/api/apiError';

/** User-facing wording by the API's error `code`. */
export type ErrorMessages = Readonly<Record<string, string>>;

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a moment.';

const SHARED_MESSAGES: ErrorMessages = {
  offline: 'Can’t reach Dropline. Check your connection and try again.',
  outside_hyperlocal_range: 'Outside hyperlocal range',
  invalid_phone: 'Enter 7 to 15 digits, with an optional +.',
  missing: 'Fill this in.',
  string_too_short: 'This is too short.',
  string_too_long: 'This is too long.',
  decimal_max_places: 'Use at most two decimals.',
};

const STATUS_MESSAGES: Readonly<Record<number, string>> = {
  401: 'Your session has ended. Sign in again.',
  402: 'Your plan’s limit has been reached.',
  403: 'Your role doesn’t allow this. Ask the owner for access.',
  404: 'This no longer exists. It may have been deleted.',
  409: 'This has changed in the meantime. Check it and try again.',
  413: 'This file is too large.',
  422: 'Some details weren’t accepted. Check them and try again.',
  429: 'Too many attempts. Wait a few minutes and try again.',
};

export function getCodeMessage(code: string, status: number, messages: ErrorMessages = {}): string {
  return (
    messages[code] ?? SHARED_MESSAGES[code] ?? STATUS_MESSAGES[status] ?? UNEXPECTED_ERROR_MESSAGE
  );
}

export function getErrorMessage(error: unknown, messages?: ErrorMessages): string {
  return error instanceof ApiError
    ? getCodeMessage(error.code, error.status, messages)
    : UNEXPECTED_ERROR_MESSAGE;
}

export function getFieldErrorMessage(code: string, messages: ErrorMessages = {}): string {
  return messages[code] ?? SHARED_MESSAGES[code] ?? 'Check this and try again.';
}
