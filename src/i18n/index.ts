import { createInstance, type i18n } from 'i18next';
import { isolateDirection } from '../utils/textDirection';
import { auth } from './en/auth';
import { caseDetail } from './en/caseDetail';
import { caseList } from './en/caseList';
import { common } from './en/common';
import { documents } from './en/documents';
import { notifications } from './en/notifications';
import { outbox } from './en/outbox';
import { settings } from './en/settings';
import { tabs } from './en/tabs';
import { team } from './en/team';
import { toasts } from './en/toasts';

const en = {
  translation: {
    auth,
    caseDetail,
    caseList,
    common,
    documents,
    notifications,
    outbox,
    settings,
    tabs,
    team,
    toasts,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof en;
  }
}

/** Returns an initialized instance for `I18nextProvider`. */
export function createI18n(): i18n {
  const instance = createInstance({
    // Where Hermes lacks Intl.PluralRules, i18next applies the one/other rule,
    // which is the English one. Another language would need a polyfill.
    lng: 'en',
    resources: { en },
    initAsync: false,
    // Values are users' text: never HTML-escaped, interpolated again or nested.
    interpolation: { escape: isolateDirection, skipOnVariables: true },
  });
  instance.init();
  return instance;
}
