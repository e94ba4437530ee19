const { name, slug, scheme, orientation, userInterfaceStyle } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
