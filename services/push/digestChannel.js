export const DIGEST_CHANNEL = { id: 'new-motions', name: 'New motions' };
