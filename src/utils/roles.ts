import type { Role } from '../types/api';

export function canViewTeam(role: Role): boolean {
  return role === 'coordinator' || role === 'manager';
}

export function canViewDashboard(role: Role): boolean {
  return role === 'manager';
}
