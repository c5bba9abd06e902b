const { addHook } = require('pirates');

// Loads migration files as strings in Node, as Babel's inline-import plugin does in the app.
addHook((source) => `module.exports = ${JSON.stringify(source)};`, { exts: ['.sql'] });
