import { useOverlay } from '../components/ui';
import { useErrorMessage } from './useErrorMessage';

/**
 * Returns a function that runs a request which has no form to show its outcome. The toast is the
 * text that `run` resolves with, if any, or the failure.
 * @returns {(run: () => Promise<string | void>) => Promise<void>}
 */
export function useRunWithToast() {
  const { showToast } = useOverlay();
  const getErrorMessage = useErrorMessage();

  return async (run) => {
    const message = await run().catch(getErrorMessage);
    if (message) showToast({ message });
  };
}
