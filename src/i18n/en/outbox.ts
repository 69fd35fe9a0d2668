export const outbox = {
  titles: {
    note: 'Note',
    stage: 'Move to {{stage}}',
    status: 'Set to {{status}}',
    assign: 'Assign to {{ownerName}}',
  },
  statuses: {
    queued: 'Waiting to send',
    sending: 'Sending…',
    offline: 'Waiting for signal',
    retrying: 'Next try in {{seconds, number}} s',
    blocked: 'Held back',
    failed: 'Couldn’t send',
    conflict: 'Not applied',
  },
  explanations: {
    queued: 'It will be sent after the changes you made before it.',
    sending: 'You can carry on working while it is sent.',
    offline: 'It will be sent as soon as you have signal.',
    retrying: 'The case system is busy.',
    blocked:
      'An earlier change to this case has to be sent or discarded first.',
    failed: 'The case system did not accept it.',
    conflict: 'Someone else changed the case first.',
  },
  reasons: {
    noAnswer: 'The case system did not answer.',
    outage: 'The case system had a problem.',
    busy: 'The case system is busy.',
    interrupted: 'Sending was interrupted.',
    deviceError: 'Something went wrong on this phone.',
    signedOut: 'You need to sign in again.',
    updateRequired: 'Placard needs to be updated first.',
    roleNotAllowed: 'Your role does not allow this change.',
    caseUnavailable:
      'This case is no longer available to you. It may have been reassigned.',
    caseChanged: 'Someone else changed the case first.',
    caseClosed: 'The case was closed before this arrived.',
    stageNotAllowed: 'The case can no longer move to this stage.',
    statusNotAllowed:
      'The case already has this status, or its stage does not allow it.',
    documentsMissing: 'Required documents are missing: {{categories}}.',
    ownerNotAllowed:
      'This colleague already has the case, or can no longer take cases in this team.',
    uploadsNotAllowed: 'The case is now at a stage that does not take uploads.',
    unknownCategory: 'This document category is no longer in use.',
    fileTooLarge: 'File exceeds 25 MB.',
    fileType: 'The file is not a PDF, JPEG or PNG, or it is damaged.',
    fileEmpty: 'The file is empty.',
    fileMissing:
      'The file is no longer on this phone. Discard this and add the file again.',
    invalid:
      'The case system could not accept it. Discard it and enter it again.',
  },
  automaticRetry: '{{reason}} Placard will keep trying.',
  mayBeSaved:
    'It may already be saved: an earlier try got no answer. Retrying will not add it twice.',
  showBlocker: 'Show earlier change',
  caption: 'You · {{time}}',
  copy: 'Copy text',
  discard: {
    titles: {
      note: 'Discard this note?',
      upload: 'Discard this file?',
      stage: 'Discard this stage change?',
      status: 'Discard this status change?',
      assign: 'Discard this assignment?',
    },
    message: 'It will be deleted from this phone and will not reach the case.',
    mayBeSavedMessage:
      'It will be deleted from this phone. If it has already reached the case, it stays there.',
    keep: 'Keep it',
    confirm: 'Yes, discard',
  },
} as const;
