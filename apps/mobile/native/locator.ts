import * as Location from 'expo-location'
import type { Locator } from '../src/device/locator'

export const locator: Locator = {
  hasPermission: async () => (await Location.getForegroundPermissionsAsync()).granted,
  askPermission: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async position() {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: 60_000, requiredAccuracy: 100 })) ??
      (await Location.getCurrentPositionAsync())
    return { lat: coords.latitude, lng: coords.longitude }
  },
}
