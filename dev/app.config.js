const appConfig = require('../app.config');

// Config plugins only affect native builds, which use the root config.
module.exports = {
  ...appConfig,
  icon: '../assets/icon.png',
  android: { package: appConfig.android.package },
  platforms: [...appConfig.platforms, 'web'],
  plugins: [],
  web: { output: 'single' },
};
