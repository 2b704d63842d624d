import { createStore } from 'zustand/vanilla';
import { EMPTY_VIEW } from './view';

/**
 * @typedef {object} SyncState
 * @property {string|null} projectId The open project.
 * @property {'loading'|'ready'|'error'|'removed'} projectStatus
 * @property {import('./replica').Replica|null} replica Confirmed records of the open project.
 * @property {import('./view').View} view `replica` with the pending mutations applied.
 * @property {import('../sync/mutationKinds').Mutation[]} mutations Of all projects, oldest first.
 * @property {import('../sync/unsavedTexts').UnsavedText[]} unsavedTexts
 * @property {Object<string, {updatedBy: string|null, expiresAt: number}>} conflicts By item id.
 * @property {{type: string}[]} notices Outcomes that the user has not been told yet.
 * @property {number} rejectedCount Mutations that the server has refused since the launch.
 */

export function createSyncStore() {
  return createStore(() => ({
    projectId: null,
    projectStatus: 'loading',
    replica: null,
    view: EMPTY_VIEW,
    mutations: [],
    unsavedTexts: [],
    conflicts: {},
    notices: [],
    rejectedCount: 0,
    isDeviceOnline: true,
    isServerReachable: true,
  }));
}
