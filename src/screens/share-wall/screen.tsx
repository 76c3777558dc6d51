export function ShareWallScreen(): null {
  return null
}
