export const offlineMap = {} as const;
