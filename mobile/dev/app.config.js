const productionConfig = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = { ...productionConfig, platforms: [...productionConfig.platforms, 'web'], web: { output: 'single' } };
