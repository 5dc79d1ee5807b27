const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Otherwise each clip that the dev API synthesizes would trigger a Fast Refresh.
config.resolver.blockList.push(/\.cache[\\/]dev-storage/);

module.exports = config;
