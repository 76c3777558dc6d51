export const ascents = {} as const
