const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Android's AsyncStorage holds 6 MB unless told otherwise, which the cache and the outbox share. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== KEY), { type: "property", key: KEY, value: "64" }];
    return mod;
  });
