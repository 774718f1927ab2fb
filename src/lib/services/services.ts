import { createContext, use } from 'react';

import type { AppConfig } from './appConfig';
import type { Billing } from './billing';
import type { FileStore } from './fileStore';

/** What an entry point passes to `startApp`. Plans and Files say so when their service is absent. */
export interface Services {
  config: AppConfig;
  billing?: Billing;
  fileStore?: FileStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
