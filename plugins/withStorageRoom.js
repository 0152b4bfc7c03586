// Raises AsyncStorage's 6 MB total on Android, so that a full journal of about 24 MB fits.
const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' };

module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = [...mod.modResults.filter(({ key }) => key !== PROPERTY.key), PROPERTY];
    return mod;
  });
