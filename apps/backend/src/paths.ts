import { fileURLToPath } from 'node:url'

/** A folder of this package. `src/` and the compiled `dist/` are at the same depth. */
export const packageFolder = (name: string) => fileURLToPath(new URL(`../${name}`, import.meta.url))
