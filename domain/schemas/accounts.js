import { z } from 'zod';

export const CODE_LENGTH = 6;
export const LONG_CODE_LENGTH = 20;
export const CODE_LIFETIME_MINUTES = 15;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
export const MAX_EMAIL_LENGTH = 254;

const EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const CODE_MESSAGE = `Enter the ${CODE_LENGTH}-digit code from the email.`;
const CODE_LENGTH_MESSAGE = `A code has ${CODE_LENGTH} digits, and a long code has ${LONG_CODE_LENGTH}.`;
const EMPTY_PASSWORD_MESSAGE = 'Enter your password.';
const SHORT_PASSWORD_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
const LONG_PASSWORD_MESSAGE = `A password has at most ${MAX_PASSWORD_LENGTH} characters.`;

const email = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));
const code = z
  .string(CODE_MESSAGE)
  .overwrite((text) => text.replace(/\s/g, ''))
  .regex(/^\d+$/, CODE_MESSAGE)
  .min(CODE_LENGTH, CODE_MESSAGE)
  .refine(({ length }) => [CODE_LENGTH, LONG_CODE_LENGTH].includes(length), CODE_LENGTH_MESSAGE);
const currentPassword = z
  .string(EMPTY_PASSWORD_MESSAGE)
  .min(1, EMPTY_PASSWORD_MESSAGE)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);
const newPassword = z
  .string(SHORT_PASSWORD_MESSAGE)
  .min(MIN_PASSWORD_LENGTH, SHORT_PASSWORD_MESSAGE)
  .max(MAX_PASSWORD_LENGTH, LONG_PASSWORD_MESSAGE);
const deviceId = z.guid("A device's id must be a UUID.").optional();

export const requestCodeSchema = z.object({ email });
export const setPasswordSchema = z.object({ email, code, password: newPassword, deviceId });
export const signInSchema = z.object({ email, password: currentPassword, deviceId });
export const revokeTokenSchema = z.object({
  tokenHash: z.hash('sha256', { error: "Send the token's SHA-256 hash in hexadecimal." }),
});
export const deleteAccountSchema = z.object({ password: currentPassword });
