const { require: requireTypeScript } = require('tsx/cjs/api');

const { BASE_CONFIG } = requireTypeScript('../app.config.ts', __filename);

module.exports = { ...BASE_CONFIG, platforms: ['web'], web: { favicon: '../assets/logo.png' } };
