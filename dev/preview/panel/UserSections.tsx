import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactElement } from 'react';
import type { PreviewDevice } from '../services/device';
import { useObservable } from '../useObservable';
import { CaseSections } from './CaseSections';
import { crm } from './crm';
import { FaultSection } from './FaultSection';
import { Section } from './Section';
import { SessionSection } from './SessionSection';

interface UserSectionsProps {
  device: PreviewDevice;
}

export const UserSections = ({ device }: UserSectionsProps): ReactElement => {
  const userId = useObservable(device.lastUserId);
  const { data: users = [] } = useQuery({
    queryKey: ['users', userId],
    queryFn: crm.listUsers,
  });
  const user = users.find(({ id }) => id === userId);

  if (!user) {
    return (
      <Section icon="person-outline" title="Account">
        <p>
          Sign in on the phone with any test account. Controls for that user's
          session and cases then appear here.
        </p>
      </Section>
    );
  }

  const colleagues = users.filter(
    ({ id, teamId, role }) => id !== user.id && teamId === user.teamId && role,
  );
  return (
    <Fragment key={user.id}>
      <SessionSection user={user} />
      <FaultSection userId={user.id} />
      <CaseSections device={device} user={user} colleagues={colleagues} />
    </Fragment>
  );
};
