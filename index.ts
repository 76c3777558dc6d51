import { registerRootComponent } from 'expo'
import { createElement } from 'react'

import { App } from '@/app/app'
import { createProductionServices } from '@/services/production-services'

const services = createProductionServices()

registerRootComponent(() => createElement(App, { services }))
