export async function seedTabs() {}
