import { useEffect, useRef, useState } from 'react';

import { MAX_IMPORT_BYTES } from '../../domain/importReport';
import { useApi } from '../../hooks/useApi';
import { useDevice } from '../../hooks/useDevice';
import { useSyncClient } from '../../hooks/useSyncClient';

const IDLE_STATE = { phase: 'idle' };
const SIZE_ERROR = { code: 'payload_too_large', body: {} };

/**
 * Takes a file through its preview and its import.
 *
 * `phase` goes from 'idle' through 'checking', 'preview' and 'importing' to 'done'. A failed check
 * ends in 'refused', and a failed import returns to 'preview'. Both set `error`.
 */
export function useImport(projectId) {
  const api = useApi();
  const sync = useSyncClient();
  const { files } = useDevice();
  const [state, setState] = useState(IDLE_STATE);
  const [uploadRatio, setUploadRatio] = useState(0);
  const checkController = useRef(null);

  useEffect(() => () => checkController.current?.abort(), []);

  async function uploadFile(file, options) {
    const filePart = files.toFormPart(file);
    return api.imports.upload(projectId, { filePart, onProgress: setUploadRatio, ...options });
  }

  async function checkFile(file) {
    if (file.sizeBytes > MAX_IMPORT_BYTES) {
      return setState({ phase: 'refused', file, error: SIZE_ERROR });
    }
    checkController.current = new AbortController();
    const { signal } = checkController.current;
    setUploadRatio(0);
    setState({ phase: 'checking', file });
    const outcome = await uploadFile(file, { isDryRun: true, signal }).then(
      (report) => ({ phase: 'preview', report }),
      (error) => ({ phase: 'refused', error })
    );
    if (!signal.aborted) setState({ file, ...outcome });
  }

  function cancelCheck() {
    checkController.current.abort();
    setState(IDLE_STATE);
  }

  /** Resolves with `{report}` or `{error}`. Leaving the screen does not stop it. */
  async function confirmImport() {
    const { file, report: preview } = state;
    setUploadRatio(0);
    setState({ phase: 'importing', file });
    try {
      const report = await sync.runOnlineWrite(async () => ({ data: await uploadFile(file) }));
      setState({ phase: 'done', file, report });
      return { report };
    } catch (error) {
      setState({ phase: 'preview', file, report: preview, error });
      return { error };
    }
  }

  return { ...state, uploadRatio, checkFile, cancelCheck, confirmImport };
}
