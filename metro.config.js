/** Metro's defaults, with the phone build settings loaded from .env for Babel to inline. */
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const envFile = join(__dirname, '.env');
if (existsSync(envFile)) process.loadEnvFile(envFile);

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Otherwise the cache would ship code that holds the old values.
  cacheVersion: JSON.stringify([process.env.API_URL, process.env.MAPBOX_TOKEN]),
});
