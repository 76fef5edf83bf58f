import { ApiError } from './apiError.js';

// Not a 403, which the app takes as a reason to offer a subscription.
export function createTrackerHiddenError() {
  return new ApiError(404, 'tracker_hidden', 'The Tracker is not available on this device.');
}
