import modelFile from '@whiskerhood/mobile/assets/breeds.tflite'
import type { Device } from '@whiskerhood/mobile/src/device/device'
import { loadWithLiteRt } from './litert'

async function download(url: string) {
  const reply = await fetch(url, { priority: 'low' })
  if (!reply.ok) throw new Error(`${url} answered ${reply.status}`)
  return reply.blob()
}

const downloadAll = () =>
  Promise.all([download(`${modelFile}`), download('/litert.js'), download('/litert.wasm')])

/** A phone has the model from its install. A browser fetches it now, to work offline later. */
export function installBreedModel(): Device['loadBreedModel'] {
  const installed = downloadAll().catch(() => null)
  return async () => {
    const [model, script, wasm] = (await installed) ?? (await downloadAll())
    // LiteRT takes Emscripten's settings from this global. Its notes would be logged as errors.
    const settings = { wasmBinary: await wasm.arrayBuffer(), printErr: console.debug }
    Object.assign(globalThis, { Module: settings })
    // It takes an address that does not end in .js for a folder's.
    const runtime = `${URL.createObjectURL(script)}#.js`
    return loadWithLiteRt(runtime, new Uint8Array(await model.arrayBuffer()))
  }
}
