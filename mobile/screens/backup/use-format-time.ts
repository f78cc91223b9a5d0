import moment from 'moment';

import { useServices } from '@/contexts/services-context';
import { useMoneyFormat } from '@/contexts/settings-context';
import { formatDay } from '@/lib/dates';

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

/** Returns a function that gives `Today, 2:05 PM` or `Mon 4 Jan, 9:30 AM`, in the locale's clock. */
export function useFormatTime(): (timestamp: number) => string {
  const { getTime } = useServices();
  const { locale } = useMoneyFormat();
  return (timestamp) => {
    const now = getTime();
    const day = moment(timestamp).isSame(now, 'day') ? 'Today' : formatDay(timestamp, now);
    return `${day}, ${new Date(timestamp).toLocaleTimeString(locale, TIME_OPTIONS)}`;
  };
}
