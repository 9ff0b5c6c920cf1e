const initSqlJs = require('sql.js');

const sqliteModule = initSqlJs();

/** Extends a Jest environment with globals that must be created outside the test sandbox. */
module.exports = function withHostGlobals(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      this.global.SQL = await sqliteModule;
      // A test's process.env is a copy, so only the host can change the zone that Date uses.
      this.global.setHostTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
      this.global.setHostTimeZone('UTC');
    }
  };
};
