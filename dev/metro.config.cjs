const { createMetroConfig } = require('@village-planner/mobile/create-metro-config.js');

module.exports = createMetroConfig(module.path);
