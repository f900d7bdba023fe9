/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'LuminanceWatch',
  displayName: 'HDR Remote',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
  icon: config.icon && `../../${config.icon}`,
});
