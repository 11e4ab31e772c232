const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true });

// The native parts of a development build come from the root project.
module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  userInterfaceStyle: exp.userInterfaceStyle,
  extra: exp.extra,
  platforms: ['ios', 'android', 'web'],
};
