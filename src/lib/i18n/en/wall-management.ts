export const wallManagement = {} as const
