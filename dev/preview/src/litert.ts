import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core'
import type { BreedModel } from '@whiskerhood/mobile/src/device/breed-model'
import { BREED_MODEL_SIDE } from '@whiskerhood/shared'

/** Runs the phone's model file on LiteRT's WebAssembly build, whose script is at `runtime`. */
export async function loadWithLiteRt(runtime: string, file: Uint8Array): Promise<BreedModel> {
  await loadLiteRt(runtime)
  const model = await loadAndCompile(file, { accelerator: 'wasm' })
  return {
    async score(pixels) {
      const input = new Tensor(pixels, [1, BREED_MODEL_SIDE, BREED_MODEL_SIDE, 3])
      const outputs = await model.run(input)
      const scores = outputs.flatMap(output => [...output.toTypedArray()])
      for (const tensor of [input, ...outputs]) tensor.delete()
      return scores
    },
  }
}
