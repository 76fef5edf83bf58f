export async function seedSubscription() {}
