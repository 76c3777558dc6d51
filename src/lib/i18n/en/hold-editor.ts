export const holdEditor = {} as const
