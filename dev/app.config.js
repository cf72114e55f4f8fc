const { expo } = require("../app.json");

// The app's own config, with its asset paths one level up and the browser added.
const config = JSON.parse(JSON.stringify(expo).replaceAll("./assets/", "../assets/"));

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  web: { lang: "en-GB", favicon: "../assets/identity/favicon.png" },
};
