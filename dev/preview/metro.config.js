const { cpSync } = require('node:fs')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

// LiteRT's runtime cannot be bundled. It is served as it is, from Expo's public folder.
for (const type of ['js', 'wasm']) {
  const file = require.resolve(`@litertjs/core/wasm/litert_wasm_compat_internal.${type}`)
  cpSync(file, `${__dirname}/public/litert.${type}`)
}

const config = getDefaultConfig(__dirname)
config.resolver.assetExts.push('tflite')

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
