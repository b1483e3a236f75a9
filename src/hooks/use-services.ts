import { createContext, useContext } from 'react';

import type { Platform } from '@/platform/platform';
import type { ServiceContext } from '@/services/service-context';

export interface AppServices extends ServiceContext {
  platform: Platform;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useServices was called outside AppServicesContext');

  return services;
}
