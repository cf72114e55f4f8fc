const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const release = require("../metro.config");

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.dirname(__dirname)];
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
