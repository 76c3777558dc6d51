export function ReplaceImageScreen(): null {
  return null
}
