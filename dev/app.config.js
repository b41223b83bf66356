const { expo } = require('../app.json');

// Config plugins only shape a native build, and their paths are relative to the repository root.
const { plugins, ...config } = expo;

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: config.android.package },
  web: { favicon: '../assets/icon.png' },
};
