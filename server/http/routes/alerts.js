export async function alertsRoutes() {}
