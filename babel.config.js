const {paths} = require('./tsconfig.json').compilerOptions;

const removeWildcard = pattern => pattern.replace('/*', '');
const alias = Object.fromEntries(
  Object.entries(paths).map(([name, [target]]) => [
    removeWildcard(name),
    removeWildcard(target),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', {alias, cwd: __dirname}],
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
};
