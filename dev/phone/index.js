import { createNativeServices } from '../../src/services/native/createNativeServices';
import { registerApp } from '../../src/services/native/registerApp';

// The iOS simulator shares the host's loopback interface. For Android,
// `npm run android` forwards this port and the identity provider's with adb.
const DEV_SERVER_URL = 'http://localhost:4000';

registerApp({
  ...createNativeServices(DEV_SERVER_URL),
  crashReporter: { recordError: error => console.error(error) },
});
