const { createMetroConfig } = require('./create-metro-config.cjs');

module.exports = createMetroConfig(module.path);
