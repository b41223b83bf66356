const { AndroidConfig } = require('expo/config-plugins');

const DATABASE_SIZE_MB = 64;

/** Raises AsyncStorage's 6 MB Android database cap, which all models and recovery keys share. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => String(DATABASE_SIZE_MB) }],
  'withAsyncStorageSize'
);
