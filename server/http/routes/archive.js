export async function archiveRoutes() {}
