import Type, { type Static } from 'typebox';
import { Role } from '../auth/models.ts';
import { Stage } from '../cases/models.ts';
import { createRef, DateTime } from '../http/schemas.ts';

export const TeamMember = Type.Object(
  {
    id: Type.String(),
    displayName: Type.String(),
    email: Type.String(),
    role: createRef(Role),
    openCount: Type.Integer(),
    overdueCount: Type.Integer(),
  },
  { $id: 'TeamMember' },
);
export type TeamMember = Static<typeof TeamMember>;

export const Dashboard = Type.Object(
  {
    stageCounts: Type.Array(
      Type.Object({ stage: createRef(Stage), count: Type.Integer() }),
      {
        description: 'Every open stage, in process order.',
      },
    ),
    overdueCount: Type.Integer(),
    closedCount: Type.Integer({
      description: 'Cases closed since `closedFrom`.',
    }),
    closedFrom: DateTime,
    workload: Type.Array(createRef(TeamMember), {
      description: 'Most loaded first.',
    }),
  },
  { $id: 'Dashboard' },
);
export type Dashboard = Static<typeof Dashboard>;
