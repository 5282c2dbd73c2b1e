const {TestEnvironment} = require('jest-environment-node');

/** Applies `testEnvironmentOptions.timeZone`. A test cannot: its `process.env` is a copy. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    const {timeZone} = config.projectConfig.testEnvironmentOptions;
    process.env.TZ = timeZone;
    const actualTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    if (actualTimeZone !== timeZone) {
      throw new Error(
        `TZ=${timeZone} was not applied: the time zone is ${actualTimeZone}`,
      );
    }
    super(config, context);
  }
};
