import './global.css'
import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'
import { phone } from './native/phone'
import { App } from './src/App'

void preventAutoHideAsync()
registerRootComponent(() => createElement(App, { device: phone }))
