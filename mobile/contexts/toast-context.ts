import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/use-required-context';

export type Toast = {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
};

/** Replaces the current toast. Null hides it. */
type ShowToast = (toast: Toast | null) => void;

export const ShowToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ShowToastContext, 'ShowToastContext');
}
