const ReactNativeEnvironment = require('react-native/jest/react-native-env');

/** Keeps Node's `fetch` available as `nodeFetch`, because the presets replace the network globals. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
