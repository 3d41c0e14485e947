export async function weatherRoutes() {}
