module.exports = {
  name: "Plainsky (sample weather)",
  slug: "plainsky-dev",
  scheme: "plainsky",
  version: require("../package.json").version,
  platforms: ["web"],
  web: { output: "single", favicon: "../assets/images/favicon.png" },
};
