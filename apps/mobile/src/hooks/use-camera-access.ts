import { focusManager } from '@tanstack/react-query'
import { useCameraPermissions } from 'expo-camera'
import { useEffect } from 'react'

export type CameraAccess = 'asking' | 'granted' | 'denied'

/** Asks for the camera once, and looks again when the person comes back from their settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, , readAgain] = useCameraPermissions({ request: true })
  useEffect(() => focusManager.subscribe(() => void readAgain()), [readAgain])
  if (!permission) return 'asking'
  return permission.granted ? 'granted' : 'denied'
}
