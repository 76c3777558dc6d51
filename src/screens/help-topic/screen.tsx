export function HelpTopicScreen(): null {
  return null
}
