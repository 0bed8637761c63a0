import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useDevice } from '../device/device'
import { detectBreed, prepareModel } from '../lib/breeds/detector'

/** Looks at the photo at an address. The model loads while the first one is being taken. */
export function useBreedDetection() {
  const device = useDevice()
  useEffect(() => void prepareModel(device), [device])
  return useMutation({
    mutationFn: (uri: string) => detectBreed(device, uri),
    // Runs in one scope take turns, so a photo never reaches the model while it holds another.
    scope: { id: 'breed-model' },
  })
}
