import { SERVER_URL } from './src/config/serverUrl';
import { createCrashlyticsReporter } from './src/services/native/crashes/crashlyticsReporter';
import { installErrorHandlers } from './src/services/native/crashes/errorHandlers';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerApp } from './src/services/native/registerApp';

const runtime = registerApp({
  ...createNativeServices(SERVER_URL),
  crashReporter: createCrashlyticsReporter(),
});
installErrorHandlers(global, runtime.reportError);
