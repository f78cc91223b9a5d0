import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/use-required-context';
import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
