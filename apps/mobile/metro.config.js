const { createMetroConfig } = require('./create-metro-config.js');

module.exports = createMetroConfig(__dirname);
