module.exports = {
  name: 'Stipple',
  slug: 'stipple',
  scheme: 'stipple',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
};
