export function ImportWallScreen(): null {
  return null
}
