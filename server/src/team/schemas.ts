import Type from 'typebox';
import { ERROR_RESPONSES } from '../http/errors.ts';
import { createListProperties, createRef } from '../http/schemas.ts';
import { Dashboard, TeamMember } from './models.ts';

export const listTeamMembersSchema = {
  operationId: 'listTeamMembers',
  summary: "Lists the members of the caller's team, least loaded first",
  response: {
    200: Type.Object(createListProperties(TeamMember)),
    ...ERROR_RESPONSES,
  },
};

export const getDashboardSchema = {
  operationId: 'getDashboard',
  summary: "Returns the case counts of the caller's team",
  response: { 200: createRef(Dashboard), ...ERROR_RESPONSES },
};
