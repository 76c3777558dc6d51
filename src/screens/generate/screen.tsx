export function GenerateScreen(): null {
  return null
}
