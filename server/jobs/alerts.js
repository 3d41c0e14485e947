export const alertsJobs = () => [];
