const release = require("../app.config.js")({ config: require("../app.json").expo });

// The release's own config, with its paths seen from this folder and the browser added.
module.exports = {
  ...JSON.parse(JSON.stringify(release).replaceAll('"./', '"../')),
  platforms: [...release.platforms, "web"],
};
