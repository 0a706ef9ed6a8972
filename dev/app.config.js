const { getConfig } = require('expo/config');

// Asset paths are relative to the project root, which is this directory.
const productionConfig = JSON.parse(
  JSON.stringify(getConfig(`${__dirname}/..`).exp).replaceAll('./assets/', '../assets/'),
);

module.exports = {
  ...productionConfig,
  platforms: ['ios', 'android', 'web'],
};
