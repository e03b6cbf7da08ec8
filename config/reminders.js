// TODO: not built yet.
module.exports = {};
