export const backupFileService = {};
