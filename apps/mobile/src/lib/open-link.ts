import { Linking } from 'react-native'
import { showError } from '../store/overlays'

/** Hands a web page, a phone number or an e-mail address to the app that takes it. */
export const openLink = (url: string) => Linking.openURL(url).catch(showError)
