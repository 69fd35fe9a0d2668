export { createScriptedNotice } from '../../dev/fakes/push';
export { createJpeg, createLargeJpeg, createPdf, MEGABYTE } from './fixtures';
export { renderApp } from './jest/renderApp';
export { openNewCase, signInAs } from './jest/signIn';
export {
  createCase,
  createPhone,
  createUser,
  crm,
  serverUrl,
} from './jest/testData';
export { waitUntil } from './waitUntil';
