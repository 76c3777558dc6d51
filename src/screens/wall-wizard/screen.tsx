export function WallWizardScreen(): null {
  return null
}
