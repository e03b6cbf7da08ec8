const { name, slug, version, scheme, experiments } = require('../app.config');

module.exports = {
  name,
  slug,
  version,
  scheme,
  experiments,
  platforms: ['web'],
  web: { output: 'single' },
};
