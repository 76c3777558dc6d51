import Constants from 'expo-constants'
import type { ReactElement } from 'react'

import { createDeviceServices } from '@/services/device-services'

import { renderDevApp } from './dev-app'
import { FAKE_SERVER_PORT } from './server/port'

export async function loadApp(): Promise<ReactElement> {
  // localhost would be the phone itself, and hostUri names the machine that runs Metro.
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`)
  const apiUrl = `http://${hostname}:${FAKE_SERVER_PORT}`
  return renderDevApp(apiUrl, createDeviceServices(apiUrl))
}
