export const archiveJobs = () => [];
