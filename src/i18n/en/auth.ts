export const auth = {
  tagline: 'Licensing casework,\nin the office and on site.',
  features: {
    offline: 'Your cases, with or without signal',
    evidence: 'Evidence straight onto the case',
    record: 'Every change on the record',
  },
  signIn: 'Sign in with work account',
  staffOnly: 'For authorised licensing staff only.',
  failed: 'Couldn’t sign you in. Try again.',
  offline: 'You’re offline. Connect to the internet to sign in.',
  expired: {
    title: 'Your session has expired',
    message: 'Sign in again to carry on.',
    unsent_one:
      'Sign in again as {{name}} to send the change that is saved on this phone.',
    unsent_other:
      'Sign in again as {{name}} to send the {{count, number}} changes that are saved on this phone.',
  },
  noAccess: {
    title: 'No access. Contact your administrator.',
    message: 'Your work account does not have a licensing role.',
    unsent_one:
      '{{count, number}} unsent change is saved on this phone. Sign in again when your access is restored to send it.',
    unsent_other:
      '{{count, number}} unsent changes are saved on this phone. Sign in again when your access is restored to send them.',
    signInAgain: 'Sign in again',
  },
  signOut: {
    title: 'Sign out?',
    message:
      'Saved cases will be removed from this phone. You will need signal to sign in again.',
    unsentTitle_one: '{{count, number}} change has not been sent',
    unsentTitle_other: '{{count, number}} changes have not been sent',
    loss: 'If you sign out now, {{work}} will be deleted from this phone.',
    caseLoss:
      'If you sign out now, {{work}} for {{caseTitle}} will be deleted from this phone.',
    work: {
      note_one: '{{count, number}} note',
      note_other: '{{count, number}} notes',
      photo_one: '{{count, number}} photo',
      photo_other: '{{count, number}} photos',
      document_one: '{{count, number}} document',
      document_other: '{{count, number}} documents',
      stage_one: '{{count, number}} stage change',
      stage_other: '{{count, number}} stage changes',
      status_one: '{{count, number}} status change',
      status_other: '{{count, number}} status changes',
      assign_one: '{{count, number}} assignment',
      assign_other: '{{count, number}} assignments',
      draft_one: '{{count, number}} draft',
      draft_other: '{{count, number}} drafts',
    },
    stay: 'Stay signed in',
    confirm: 'Delete and sign out',
  },
  update: {
    title: 'Update required',
    message: 'This version of Placard no longer works with the case system.',
    workKept:
      'Your unsent work is kept on this phone and will be sent after you update. Don’t uninstall the app.',
    open: 'Update Placard',
    askAdministrator: 'Ask your administrator for the latest version.',
    openFailed:
      'Couldn’t open the update. Ask your administrator for the latest version.',
  },
  storageError: {
    title: 'Couldn’t open your saved work',
    message:
      'Nothing has been deleted. If this keeps happening, free up some space or restart your phone.',
  },
} as const;
