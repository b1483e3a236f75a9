const { TestEnvironment } = require('jest-environment-node');

const originalTimeZone = process.env.TZ;

/** Adds the global behind `setTimeZone`. A test's own `process.env` is a copy, which `Date` ignores. */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();

    this.global.setProcessTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name !== 'test_done') return;

    if (originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = originalTimeZone;
  }
};
