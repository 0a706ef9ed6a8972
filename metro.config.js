const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [...config.resolver.blockList, new RegExp(`^${__dirname}/server/`)];

module.exports = config;
