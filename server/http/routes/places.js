export async function placesRoutes() {}
