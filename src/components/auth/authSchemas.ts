import { z } from 'zod';

import { createRequiredTextSchema } from '../../utils/validation';

export const NEW_PASSWORD_HINT = 'At least 8 characters.';

export const passwordSchema = z.string().min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string()
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const codeSchema = z.string().length(6, 'Enter the six digits from the e-mail.');

export const memberNameSchema = createRequiredTextSchema('Enter your name.', 80);

export const businessNameSchema = createRequiredTextSchema('Enter your business’s name.', 80);
