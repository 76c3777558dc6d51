import { getNetworkStateAsync } from 'expo-network'

export interface NetworkStatus {
  isOnline(): Promise<boolean>
}

export const deviceNetworkStatus: NetworkStatus = {
  async isOnline() {
    const { isConnected } = await getNetworkStateAsync()
    // An unknown state counts as online, and the request's own timeout decides.
    return isConnected !== false
  }
}
