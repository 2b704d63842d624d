import { createStore } from 'zustand/vanilla';
import { selectConnectionStatus, selectIsPending } from '../store/selectors';
import { replaceCachedComment } from '../sync/commentMutationKinds';
import { isNotFound, isTransientFailure } from '../sync/failures';

const PREFERENCE_KEY = 'pendingUploads';

/**
 * @typedef {object} Upload
 * @property {string} id Becomes the attachment's id, so a repeated request stores no second file.
 * @property {string} commentId
 * @property {import('../platform/files').PickedFile} file
 * @property {number} progress From 0 to 1.
 * @property {Error|null} error While set, the upload waits for `retry`, `resume` or a launch.
 */

// An error without a `kind` comes from the device, not from the request.
const isInterruption = (error) => Boolean(error?.kind) && isTransientFailure(error);

/**
 * Uploads attachments one at a time, each once its comment is on the server. The list is stored,
 * so an upload survives leaving the screen and restarts after the app does.
 */
export function createUploadQueue({ api, sync, queryClient, preferenceStore, device }) {
  const resetUpload = ({ id, commentId, file }) => ({
    id,
    commentId,
    file,
    progress: 0,
    error: null,
  });
  const storedUploads = preferenceStore.getState().values[PREFERENCE_KEY] ?? [];
  const store = createStore(() => ({ uploads: storedUploads.map(resetUpload) }));
  const listUploads = () => store.getState().uploads;
  let isRunning = false;
  let activeRequest = null;

  function replaceUploads(uploads) {
    store.setState({ uploads });
    preferenceStore.getState().setValue(PREFERENCE_KEY, uploads.map(resetUpload));
  }

  function updateUpload(id, changes) {
    const uploads = listUploads().map((old) => (old.id === id ? { ...old, ...changes } : old));
    store.setState({ uploads });
  }

  const removeUpload = (id) => replaceUploads(listUploads().filter((upload) => upload.id !== id));

  function isSendable({ commentId, error }) {
    const state = sync.store.getState();
    const isCommentUnsaved = state.unsavedTexts.some(
      ({ isCreate, drafts }) => isCreate && drafts.some(({ targetId }) => targetId === commentId)
    );
    const isOnline = selectConnectionStatus(state) === 'online';
    return !error && isOnline && !isCommentUnsaved && !selectIsPending(state, commentId);
  }

  async function sendUpload({ id, commentId, file }, signal) {
    try {
      const comment = await api.comments.uploadAttachment(commentId, {
        attachmentId: id,
        filePart: device.files.toFormPart(file),
        onProgress: (progress) => updateUpload(id, { progress }),
        signal,
      });
      if (signal.aborted) return;
      replaceCachedComment(queryClient, comment);
      removeUpload(id);
    } catch (error) {
      if (signal.aborted) return;
      if (isNotFound(error)) removeUpload(id);
      else if (activeRequest.wasSuspended && isInterruption(error))
        updateUpload(id, { progress: 0 });
      else updateUpload(id, { error });
    }
  }

  async function sendNext() {
    const upload = isRunning && !activeRequest && listUploads().find(isSendable);
    if (!upload) return;
    activeRequest = { id: upload.id, controller: new AbortController() };
    await sendUpload(upload, activeRequest.controller.signal);
    activeRequest = null;
    sendNext();
  }

  function retry(id) {
    updateUpload(id, { progress: 0, error: null });
    sendNext();
  }

  function stop() {
    isRunning = false;
    activeRequest?.controller.abort();
  }

  return {
    store,
    retry,
    stop,

    /** Starts once `syncStarted` resolves, because the stored queue says which comments exist. */
    async start(syncStarted) {
      isRunning = true;
      await syncStarted;
      sync.store.subscribe(sendNext);
      sendNext();
    },

    add(commentId, files) {
      const added = files.map((file) => resetUpload({ id: device.createId(), commentId, file }));
      replaceUploads([...listUploads(), ...added]);
      sendNext();
    },

    /** Call in the foreground. Repeats the uploads that a suspension cut off, or is about to. */
    resume() {
      if (activeRequest) activeRequest.wasSuspended = true;
      listUploads()
        .filter(({ error }) => isInterruption(error))
        .forEach(({ id }) => retry(id));
    },

    cancel(id) {
      if (activeRequest?.id === id) activeRequest.controller.abort();
      removeUpload(id);
    },
  };
}
