export function WallDetailsScreen(): null {
  return null
}
