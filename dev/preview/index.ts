import '@expo/metro-runtime'
import './global.css'
import { App } from '@whiskerhood/mobile/src/App'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { createBrowserDevice } from './src/browser-device'
import { acceptSessionsFromPanel } from './src/stage/panel-bridge'
import { Stage } from './src/stage/Stage'

const WIDEST_PHONE = 700

// A wide window shows the stage, whose frame loads this same page again at a phone's size.
if (window === window.top && window.innerWidth > WIDEST_PHONE) {
  registerRootComponent(Stage)
} else {
  void createBrowserDevice().then(device => {
    acceptSessionsFromPanel(device)
    registerRootComponent(() => createElement(App, { device }))
  })
}
