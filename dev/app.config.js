const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: rootConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  version: rootConfig.version,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
