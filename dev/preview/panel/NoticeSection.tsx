import { useState, type ReactElement } from 'react';
import { notifications } from '../../../src/i18n/en/notifications';
import type { Case, NoticeEvent } from '../../../src/types/api';
import { createScriptedNotice, type FakePush } from '../../fakes/push';
import { useObservable } from '../useObservable';
import { Section } from './Section';
import { SelectField } from './SelectField';

interface NoticeSectionProps {
  push: FakePush;
  userId: string;
  selectedCase: Case;
}

export const NoticeSection = ({
  push,
  userId,
  selectedCase: { id: caseId, reference },
}: NoticeSectionProps): ReactElement => {
  const [event, setEvent] = useState<NoticeEvent>('assigned');
  const isPermitted = useObservable(push.permission) === 'granted';

  return (
    <Section icon="notifications-outline" title="Scripted notice">
      <SelectField<NoticeEvent>
        label="Event"
        value={event}
        optionLabels={notifications.pushTitle}
        onChange={setEvent}
      />
      <button
        disabled={!isPermitted}
        onClick={() =>
          push.deliver(
            createScriptedNotice({ userId, caseId, reference, event }),
          )
        }
      >
        Push for {reference}
      </button>
      <p>
        {isPermitted
          ? 'Goes straight to the phone and changes nothing in the CRM.'
          : 'Needs the push permission.'}
      </p>
    </Section>
  );
};
