export const backupFileStandIn = {};
