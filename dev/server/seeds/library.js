export async function seedLibrary() {}
