export { createScriptedNotice } from '../../dev/fakes/push';
export { createJpeg, createLargeJpeg, createPdf, MEGABYTE } from './fixtures';
export { renderApp } from './jest/renderApp';
export {
  createCase,
  createPhone,
  createUser,
  crm,
  openNewCase,
  serverUrl,
  signInAs,
} from './jest/testData';
export { waitUntil } from './waitUntil';
