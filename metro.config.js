const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('pmtiles');
// The server directory holds a virtualenv and uploaded media, which Metro need not crawl.
config.resolver.blockList.push(/^server$/);

module.exports = config;
