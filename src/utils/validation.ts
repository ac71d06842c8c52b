import { z } from 'zod';

export function createRequiredTextSchema(emptyMessage: string, maxLength: number) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, `Use at most ${maxLength} characters.`);
}

export const emailSchema = z
  .string()
  .trim()
  .min(1, 'Enter an e-mail address.')
  .pipe(z.email('Enter an e-mail address like name@example.com.'));

export const phoneSchema = z
  .string()
  .trim()
  .min(1, 'Enter a phone number.')
  .refine(
    phone => /^\+?\d{7,15}$/.test(phone.replace(/[\s().-]/g, '')),
    'Enter 7 to 15 digits, with an optional +.',
  );

/** Accepts a decimal comma, which is the only separator on many keypads. Outputs '' for no input. */
export const optionalMoneySchema = z
  .string()
  .trim()
  .regex(/^(\d{1,10}([.,]\d{1,2})?)?$/, 'Enter an amount like 19.99.')
  .transform(amount => amount.replace(',', '.'));

export const moneySchema = optionalMoneySchema.refine(amount => amount !== '', 'Enter an amount.');
