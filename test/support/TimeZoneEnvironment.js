const { TestEnvironment } = require('jest-environment-node');

/**
 * Runs a test file in the `timeZone` of its environment options. A test cannot
 * set TZ itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  teardown() {
    process.env.TZ = this.previousTimeZone;
    return super.teardown();
  }
};
