const { testEnvironment } = require('jest-expo/ios/jest-preset');

const PresetEnvironment = require(testEnvironment);

const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Adds `setTimeZone` to the sandbox, whose own `process.env` is a copy that `Date` ignores. */
module.exports = class TimeZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = initialTimeZone;
  }
};
