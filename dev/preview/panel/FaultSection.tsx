import type { ReactElement } from 'react';
import type { Fault } from '../../../server/dev/control/types';
import { crm } from './crm';
import { Section } from './Section';
import { useCrmAction } from './useCrmAction';

interface FaultOption {
  label: string;
  description: string;
  fault?: Fault;
}

const FAULT_OPTIONS: FaultOption[] = [
  {
    label: 'Down (503)',
    description: 'Every request fails.',
    fault: { kind: 'status', statusCode: 503 },
  },
  {
    label: 'Busy (429)',
    description: 'Every request is told to retry after 10 s.',
    fault: { kind: 'status', statusCode: 429, retryAfterSeconds: 10 },
  },
  {
    label: 'Slow',
    description: 'Every request takes 3 s.',
    fault: { kind: 'delay', delayMs: 3000 },
  },
  {
    label: 'Timeout',
    description: 'Every request takes 30 s.',
    fault: { kind: 'delay', delayMs: 30_000 },
  },
  {
    label: 'Lost response',
    description: 'The next write is saved, but its response is lost.',
    fault: { kind: 'dropResponse', target: 'commit', count: 1 },
  },
  { label: 'Clear faults', description: 'The CRM answers normally.' },
];

interface FaultSectionProps {
  userId: string;
}

export const FaultSection = ({ userId }: FaultSectionProps): ReactElement => {
  const { result, runAction } = useCrmAction();

  function replaceFault({ description, fault }: FaultOption): void {
    runAction(description, async () => {
      await crm.clearFaults(userId);
      if (fault) {
        await crm.addFault({ ...fault, userId });
      }
    });
  }

  return (
    <Section icon="flash-outline" title="CRM faults" result={result}>
      {FAULT_OPTIONS.map(option => (
        <button key={option.label} onClick={() => replaceFault(option)}>
          {option.label}
        </button>
      ))}
    </Section>
  );
};
