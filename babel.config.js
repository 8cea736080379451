// babel-preset-expo includes the React Native preset and the worklets plugin.
module.exports = { presets: ['babel-preset-expo'] };
