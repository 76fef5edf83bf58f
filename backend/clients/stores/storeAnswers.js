import { UpstreamUnavailableError } from '../jsonRequest.js';

/** A purchase that grants nothing: forged, another app's, unknown to the store or not yet paid. */
export class PurchaseRejectedError extends Error {
  name = 'PurchaseRejectedError';

  constructor(message, { isPending = false } = {}) {
    super(message);
    this.isPending = isPending;
  }
}

/** Returns the body of a 200 `response` that fits `schema`. Anything else counts as an outage. */
export function parseStoreResponse(endpointName, { status, body }, schema) {
  if (status !== 200) throw new UpstreamUnavailableError(`${endpointName} answered HTTP ${status}`);
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  const fieldPath = ['body', ...result.error.issues[0].path].join('.');
  throw new UpstreamUnavailableError(`${endpointName} answered with an invalid ${fieldPath}`);
}
