import { useRef, useState } from 'react';

type AsyncAction = {
  isRunning: boolean;
  /** Ignored while an earlier `action` is running. */
  runAction: (action: () => Promise<void>, onError: (error: unknown) => void) => void;
};

export function useAsyncAction(): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  const isRunningRef = useRef(false);

  function updateRunning(value: boolean): void {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  return {
    isRunning,
    runAction(action, onError) {
      if (isRunningRef.current) return;
      updateRunning(true);
      void action()
        .catch(onError)
        .finally(() => updateRunning(false));
    },
  };
}
