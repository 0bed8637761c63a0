import { build } from 'esbuild'
import manifest from './package.json' with { type: 'json' }

await build({
  entryPoints: { index: 'src/index.ts', admin: 'src/cli/index.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  sourcemap: true,
  // The shared package is TypeScript source, so it is compiled in.
  external: Object.keys(manifest.dependencies).filter(name => name !== '@whiskerhood/shared'),
})
