import { ApiError } from '../api/ApiError';
import { isUnacknowledged } from '../store/selectors';
import { createBackoff } from './clock';
import { coalesceCalls } from './coalesceCalls';
import { isNotFound, isTransientFailure } from './failures';
import { MUTATION_KINDS } from './mutationKinds';

/** Sends the queue in order, one request at a time, and settles each mutation by its outcome. */
export function createQueueSender(context) {
  const { api, store, queue, replicator, queryClient, notify, isRunning, canConnect } = context;
  const backoff = createBackoff(context);

  // False after sign-out or the project's removal, when a late response must change nothing.
  const isQueued = (mutation) => isRunning() && store.getState().mutations.includes(mutation);

  async function requestMutation(mutation) {
    const { clientId, sequence } = mutation;
    const result = await MUTATION_KINDS[mutation.kind].send(api, mutation, { clientId, sequence });
    // A captive portal answers 200 without forwarding the request.
    if (mutation.projectId !== null && result.version === null) {
      throw new ApiError({ kind: 'network', message: 'response has no Project-Version header' });
    }
    return result;
  }

  function handleSuccess(mutation, { data, version }) {
    if (!isQueued(mutation)) return;
    MUTATION_KINDS[mutation.kind].onAcknowledged?.(mutation, data, { notify, queryClient });
    queue.acknowledge(mutation, version);
    replicator.expectVersion(mutation.projectId, version);
  }

  async function handleRefusal(mutation, error) {
    // Pull first, so that the card goes from the user's value straight to the server's.
    if (error.status === 404 || error.status === 409) await replicator.pull();
    if (!isQueued(mutation)) return;
    if (MUTATION_KINDS[mutation.kind].isDelete && isNotFound(error)) queue.remove(mutation);
    else queue.reject(mutation, error);
  }

  /** Resolves with the error that keeps `mutation` queued, or null once it is settled. */
  async function sendMutation(mutation) {
    const { result, error } = await requestMutation(mutation).then(
      (response) => ({ result: response }),
      (cause) => ({ error: cause })
    );
    context.reportOutcome(error);
    if (error && (isTransientFailure(error) || error.status === 401)) return error;
    if (error) await handleRefusal(mutation, error);
    else handleSuccess(mutation, result);
    return null;
  }

  const drain = coalesceCalls(async () => {
    for (;;) {
      const mutation = store.getState().mutations.find(isUnacknowledged);
      if (!mutation) return null;
      // Stores this mutation, and the outcome of the one before it, which the server is about to
      // forget. If storage fails, sending is the only way left to keep the edit.
      await queue.save();
      if (!canConnect()) return new ApiError({ kind: 'network', message: 'device is offline' });
      if (!isQueued(mutation)) continue;

      const error = await sendMutation(mutation);
      if (error) {
        if (canConnect()) backoff.schedule(drain);
        return error;
      }
      backoff.reset();
    }
  });

  return {
    /** Sends what is queued, unless a retry is already scheduled. */
    requestSend() {
      if (canConnect() && !backoff.isScheduled()) drain();
    },
    /** Resolves with null when everything is settled, or with the error that stopped the queue. */
    sendNow() {
      backoff.reset();
      return drain();
    },
    stop: backoff.reset,
  };
}
