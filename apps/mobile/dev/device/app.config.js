const { require: requireTypeScript } = require('tsx/cjs/api');

module.exports = requireTypeScript('../../app.config.ts', __filename).BASE_CONFIG;
