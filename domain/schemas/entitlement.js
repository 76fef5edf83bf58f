import { z } from 'zod';

// Apple's signed transaction is about 6,000 characters, most of them its certificate chain.
const MAX_TOKEN_LENGTH = 20_000;
const RECEIPT_ERROR = { error: 'That is not a store receipt.' };

/** `token` is Apple's signed transaction (a JWS) or Google's purchase token. */
export const receiptSchema = z.object(
  {
    store: z.enum(['AppStore', 'GooglePlay'], RECEIPT_ERROR),
    token: z
      .string(RECEIPT_ERROR)
      .max(MAX_TOKEN_LENGTH)
      .regex(/^[\w-][!-~]*$/),
  },
  RECEIPT_ERROR,
);

export const appleNotificationSchema = z.object({
  signedPayload: z.string({ error: 'A notification must have a signedPayload.' }),
});
