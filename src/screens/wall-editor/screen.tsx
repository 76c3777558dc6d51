export function WallEditorScreen(): null {
  return null
}
