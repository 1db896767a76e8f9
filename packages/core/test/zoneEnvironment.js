const { TestEnvironment } = require('jest-environment-node');

// Tests see only a copy of process.env, so they change the real zone through `setZone`.
module.exports = class ZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setZone('America/New_York');
  }
};
