const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const rootConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '../..')];
config.resolver.blockList = rootConfig.resolver.blockList;
// Metro inlines this variable into cached modules, so each value needs its own cache.
config.cacheVersion += `:${process.env.EXPO_PUBLIC_API_URL}`;

module.exports = config;
