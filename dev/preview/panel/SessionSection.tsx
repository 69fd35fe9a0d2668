import type { ReactElement } from 'react';
import type { SeedUser } from '../../../server/dev/seed/types';
import type { Role } from '../../../src/types/api';
import { crm } from './crm';
import { Section } from './Section';
import { SelectField } from './SelectField';
import { useCrmAction } from './useCrmAction';

const ROLE_LABELS: Record<Role | 'none', string> = {
  officer: 'Officer',
  coordinator: 'Coordinator',
  manager: 'Manager',
  none: 'No role (403)',
};

interface SessionSectionProps {
  user: SeedUser;
}

export const SessionSection = ({ user }: SessionSectionProps): ReactElement => {
  const { result, runAction } = useCrmAction();

  function changeRole(role: Role | 'none'): void {
    runAction('The role applies from the next CRM request.', async () => {
      await crm.setRole(user.id, role === 'none' ? null : role);
      // The server reads the role when the app refreshes its session.
      await crm.expireAccessTokens(user.id);
    });
  }

  function expireSession(): void {
    runAction('The next CRM request refreshes the session.', () =>
      crm.expireAccessTokens(user.id),
    );
  }

  function forceSignIn(): void {
    runAction('The next CRM request returns to Sign-in.', () =>
      crm.revokeGrants(user.id),
    );
  }

  return (
    <Section icon="person-outline" title={user.displayName} result={result}>
      <SelectField
        label="Licensing role"
        value={user.role ?? 'none'}
        optionLabels={ROLE_LABELS}
        onChange={changeRole}
      />
      <button onClick={expireSession}>Expire session (401)</button>
      <button onClick={forceSignIn}>Force sign-in</button>
    </Section>
  );
};
