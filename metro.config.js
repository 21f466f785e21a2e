const { createMetroConfig } = require('./config/createMetroConfig');

module.exports = createMetroConfig(__dirname);
