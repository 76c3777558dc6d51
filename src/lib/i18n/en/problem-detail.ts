export const problemDetail = {} as const
