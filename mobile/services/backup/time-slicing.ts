const TIME_SLICE_MS = 6;

/** Receives the completed fraction of a task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

let sliceStart = 0;

/** Lets the UI run once the time slice is spent. Long loops await it after each small step. */
export async function yieldIfDue(): Promise<void> {
  if (performance.now() - sliceStart < TIME_SLICE_MS) return;
  await new Promise((resolve) => setTimeout(resolve, 0));
  sliceStart = performance.now();
}

/** Maps a step's progress onto the range from `start` to `end` of the whole task's. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return (fraction) => onProgress(start + fraction * (end - start));
}
