// For Jest, whose iOS and Android presets do not bring Expo's preset as Metro does.
module.exports = { presets: ['babel-preset-expo'] };
