import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import type { SeedUser } from '../../../server/dev/seed/types';
import type { PreviewDevice } from '../services/device';
import { crm } from './crm';
import { NoticeSection } from './NoticeSection';
import { getOfficeChanges, type CaseChange } from './officeChanges';
import { Section } from './Section';
import { SelectField } from './SelectField';
import { useCrmAction } from './useCrmAction';

interface CaseSectionsProps {
  device: PreviewDevice;
  user: SeedUser;
  colleagues: SeedUser[];
}

export const CaseSections = ({
  device,
  user,
  colleagues,
}: CaseSectionsProps): ReactElement | null => {
  const { result, runAction } = useCrmAction();
  const [caseId, setCaseId] = useState<string>();
  const { data: cases = [] } = useQuery({
    queryKey: ['cases', user.teamId],
    queryFn: () => crm.listCases(user.teamId),
    select: teamCases =>
      teamCases.toSorted((first, second) =>
        first.reference.localeCompare(second.reference),
      ),
  });
  const selectedCase =
    cases.find(({ id }) => id === caseId) ??
    cases.find(({ ownerId }) => ownerId === user.id) ??
    cases[0];
  const actor = colleagues.find(({ role }) => role !== 'officer') ?? user;

  if (!selectedCase) {
    return null;
  }

  const changeCase = (label: string, change: CaseChange): void => {
    setCaseId(selectedCase.id);
    runAction(`${label}: done by ${actor.displayName}.`, () =>
      crm.changeCase(selectedCase.id, { ...change, actorId: actor.id }),
    );
  };
  const caseLabels = Object.fromEntries(
    cases.map(({ id, reference, title }) => [id, `${reference} ${title}`]),
  );
  const ownerLabels = Object.fromEntries(
    [user, ...colleagues].map(({ id, displayName }) => [id, displayName]),
  );

  return (
    <>
      <Section
        icon="business-outline"
        title="Changed in the office"
        result={result}
      >
        <SelectField
          label="Case"
          value={selectedCase.id}
          optionLabels={caseLabels}
          onChange={setCaseId}
        />
        <SelectField
          label="Owner"
          value={selectedCase.ownerId ?? ''}
          optionLabels={{ '': 'Unassigned', ...ownerLabels }}
          onChange={ownerId =>
            changeCase('Assign', { ownerId: ownerId || null })
          }
        />
        {Object.entries(getOfficeChanges(selectedCase)).map(
          ([label, change]) => (
            <button key={label} onClick={() => changeCase(label, change)}>
              {label}
            </button>
          ),
        )}
      </Section>
      <NoticeSection
        push={device.push}
        userId={user.id}
        selectedCase={selectedCase}
      />
    </>
  );
};
