module.exports = require("@campfern/frontend/babel.config.js");
