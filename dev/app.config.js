const { name, slug, experiments } = require('@bidtayaar/app/app.json').expo;

module.exports = {
  name,
  slug,
  experiments,
  platforms: ['web'],
  web: { favicon: '../app/assets/splash.png' },
};
