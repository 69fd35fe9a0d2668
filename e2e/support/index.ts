export { createScriptedNotice } from '../../dev/fakes/push';
export { createJpeg, createLargeJpeg, createPdf, MEGABYTE } from './fixtures';
export { pressTwice } from './jest/pressTwice';
export { renderApp } from './jest/renderApp';
export { openNewCase, signInAs } from './jest/signIn';
export { createCase, createPhone, createUser, crm } from './jest/testData';
export { waitForTimeline } from './jest/waitForTimeline';
export { waitUntil } from './waitUntil';
