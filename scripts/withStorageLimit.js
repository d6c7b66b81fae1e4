const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';
/** Room for the largest backup, the data that it replaced, and a second copy of both during a swap. */
const SIZE_IN_MB = 500;

/** An Expo config plugin that raises AsyncStorage's 6 MB database limit on Android. */
module.exports = function withStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== KEY);
    gradleConfig.modResults = [
      ...otherProperties,
      { type: 'property', key: KEY, value: String(SIZE_IN_MB) },
    ];
    return gradleConfig;
  });
};
