import type { PreviewDevice } from './services/device';

declare global {
  interface Window {
    /** Set in the app's window, for browser tests. */
    previewDevice: PreviewDevice;
  }

  interface WindowEventMap {
    /** Carries the query string of the sign-in redirect. */
    authredirect: CustomEvent<string>;
    /** Sent to the parent window each time the app loads. */
    devicestart: CustomEvent<PreviewDevice>;
  }
}
