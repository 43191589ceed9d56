const { dirname } = require("node:path");

const { metroConfigFor } = require("../scripts/metroConfig");

module.exports = { ...metroConfigFor(__dirname), watchFolders: [dirname(__dirname)] };
