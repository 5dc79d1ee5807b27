const { name, version } = require('../../app.json').expo;

module.exports = { name, version, slug: 'hanmadi-preview', platforms: ['web'] };
