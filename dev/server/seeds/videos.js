export async function seedVideos() {}
