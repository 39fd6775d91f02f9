const { createMetroConfig } = require('@village-planner/mobile/create-metro-config.cjs');

module.exports = createMetroConfig(module.path);
