import { createControlClient } from '../../../server/dev/control/client';

export const crm = createControlClient('/crm');
