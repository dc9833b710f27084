const { TestEnvironment } = require("jest-environment-node");

const HOME_ZONE = "Europe/Oslo";

/**
 * Starts every test in Oslo, and gives it `travelTo(zone)`. A test cannot set
 * `TZ` itself, because Jest hands it only a copy of `process.env`.
 */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    process.env.TZ = HOME_ZONE;
    this.global.travelTo = (zone) => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent(event) {
    if (event.name === "test_start") process.env.TZ = HOME_ZONE;
  }
};
