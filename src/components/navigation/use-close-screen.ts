import { useStackNavigation } from './routes'

/** Returns a function that closes this screen only, even when it is called twice. */
export function useCloseScreen(): () => void {
  const navigation = useStackNavigation()
  return () => {
    if (navigation.isFocused()) navigation.goBack()
  }
}
