import { rm } from 'node:fs/promises';

import type { FileRemover } from '@/functions/src/shared/context';

import { getDiskPath } from './diskPath';

export function createLocalFileRemover(): FileRemover {
  return { remove: (path) => rm(getDiskPath(path), { force: true }) };
}
