import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname } from 'node:path'
import { runInThisContext } from 'node:vm'
import { loadWithLiteRt } from '../../dev/preview/src/litert'

const require = createRequire(import.meta.url)

/** The committed model, on the runtime that the preview uses. */
export function loadBundledModel() {
  const runtime = require.resolve('@litertjs/core/wasm/litert_wasm_compat_internal.js')
  // LiteRT loads its script as a web worker does, and in Node the script expects CommonJS's names.
  Object.assign(globalThis, {
    self: globalThis,
    importScripts: (script: string): unknown => runInThisContext(readFileSync(script, 'utf8')),
    require,
    __dirname: dirname(runtime),
  })
  const file = readFileSync(require.resolve('@whiskerhood/mobile/assets/breeds.tflite'))
  return loadWithLiteRt(runtime, file)
}
