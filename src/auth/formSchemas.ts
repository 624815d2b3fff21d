import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 6;
export const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

/** Catches typing mistakes; the server decides which addresses are valid. */
const email = z
  .string()
  // East Asian keyboards type full-width characters, and pasted addresses carry invisible ones.
  .overwrite(text => text.normalize('NFKC').replace(/\p{Cf}/gu, ''))
  .trim()
  .min(1, 'Enter your email.')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, INVALID_EMAIL_MESSAGE);

const password = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

// The server counts code points, and an emoji is two UTF-16 units.
const newPassword = password.refine(
  text => [...text].length >= MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`
);

const resetCode = z
  .string()
  .overwrite(text => text.replace(/\D/g, ''))
  .length(RESET_CODE_LENGTH, `Enter the ${RESET_CODE_LENGTH}-digit code from the email.`);

export const signInSchema = z.object({ email, password: password.min(1, 'Enter your password.') });
export const signUpSchema = z.object({ email, password: newPassword });
export const resetRequestSchema = z.object({ email });
export const resetSchema = z.object({ code: resetCode, password: newPassword });
