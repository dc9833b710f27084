const { expo } = require("../app.json");

// The release's config, with its pictures found from this folder.
const release = JSON.parse(
  JSON.stringify(expo).replaceAll("./assets/", "../assets/"),
);

module.exports = {
  ...release,
  platforms: [...release.platforms, "web"],
  // `npm run typecheck` generates the route types, at the root.
  experiments: {},
};
