const path = require('node:path');
const { createMetroConfig } = require('../scripts/create-metro-config');

const config = createMetroConfig(__dirname);
config.watchFolders = ['src', 'assets', 'locales', 'node_modules'].map((directory) =>
  path.join(__dirname, '..', directory),
);

module.exports = config;
