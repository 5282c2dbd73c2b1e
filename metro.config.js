const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const CARGO_OUTPUT = /[/\\]server[/\\]target[/\\]/;

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // Cargo's output is large and changes during a build, so Metro must not watch it.
    blockList: [defaultConfig.resolver.blockList, CARGO_OUTPUT].flat(),
  },
});
