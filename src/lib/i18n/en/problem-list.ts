export const problemList = {} as const
