// A worklet carries a copy of its source for a phone's UI thread, which a browser has no use for.
// Presets run last first, so this keeps the plugin after the React Compiler, as Expo has it.
const FOR_BROWSER = [
  { plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] },
  ['babel-preset-expo', { worklets: false, reanimated: false }],
];

module.exports = (api) => ({
  presets: api.caller((caller) => caller?.platform === 'web') ? FOR_BROWSER : ['babel-preset-expo'],
});
