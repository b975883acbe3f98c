// Jest's loader would compile the server as if for a phone, so Node's own loads it.
const { createRequire } = process.getBuiltinModule('node:module');

module.exports = createRequire(__filename)('./index.js');
