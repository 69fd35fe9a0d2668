import Type, { type Static } from 'typebox';
import { createRef, createStringEnum, DateTime } from '../http/schemas.ts';

/** In ascending order of rank. */
export const ROLES = ['officer', 'coordinator', 'manager'] as const;

export const Role = createStringEnum(ROLES, { $id: 'Role' });
export type Role = Static<typeof Role>;

export const UserProfile = Type.Object(
  {
    id: Type.String(),
    displayName: Type.String(),
    email: Type.String(),
    role: createRef(Role),
    teamId: Type.String(),
    teamName: Type.String(),
    lastSignInAt: DateTime,
  },
  { $id: 'UserProfile' },
);
export type UserProfile = Static<typeof UserProfile>;

export const SessionGrant = Type.Object(
  {
    accessToken: Type.String(),
    refreshToken: Type.String(),
    profile: createRef(UserProfile),
  },
  { $id: 'SessionGrant' },
);
export type SessionGrant = Static<typeof SessionGrant>;

/** The authenticated user of a request. */
export interface Caller {
  sessionId: string;
  profile: UserProfile;
  crmAccessToken: string;
}
