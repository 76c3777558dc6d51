const { getDefaultConfig } = require('expo/metro-config')
const { withUniwindConfig } = require('uniwind/metro')

/** Returns the configuration that the production entry and the dev entry share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.resolver.sourceExts.push('sql')
  return withUniwindConfig(config, { cssEntryFile: './src/global.css' })
}

module.exports = { createMetroConfig }
