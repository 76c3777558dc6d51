/** Shared by the tab headers and the stack headers. */
export const HEADER_OPTIONS = {
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontSize: 17, fontWeight: '600' }
} as const
