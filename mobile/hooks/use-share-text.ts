import { useServices } from '@/contexts/services-context';
import { useShowToast } from '@/contexts/toast-context';

/** Returns the function that opens the system share sheet. A rejected `text` shows an error too. */
export function useShareText(): (text: string | Promise<string>) => void {
  const services = useServices();
  const showToast = useShowToast();

  return (text) => {
    Promise.resolve(text)
      .then(services.shareText)
      .catch(() => showToast({ message: "Couldn't share, try again", isError: true }));
  };
}
