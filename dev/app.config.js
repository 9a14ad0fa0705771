const { expo } = require("../app.json");

// Config plugins apply only to prebuild, which runs in the repository root.
module.exports = { ...expo, plugins: [] };
