import { Asset } from 'expo-asset'
import { loadTensorflowModel } from 'react-native-fast-tflite'
import modelFile from '../assets/breeds.tflite'
import type { BreedModel } from '../src/device/breed-model'

export async function loadBreedModel(): Promise<BreedModel> {
  // An Android release keeps assets as resources, which the library cannot open. This copies it out.
  const { localUri } = await Asset.fromModule(modelFile).downloadAsync()
  if (!localUri) throw new Error('The breed model is missing from this build.')
  const model = await loadTensorflowModel({ url: localUri }, [])
  return {
    async score(pixels) {
      const outputs = await model.run([pixels.buffer])
      // The next run overwrites these buffers, so the numbers are copied.
      return outputs.flatMap(output => [...new Float32Array(output)])
    },
  }
}
