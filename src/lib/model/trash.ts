import { millisecondsInDay } from 'date-fns/constants';

import { TRASH_RETENTION_DAYS } from '@/constants/limits';

/** How long a deleted map or record is kept before the server purges it. */
export const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * millisecondsInDay;
