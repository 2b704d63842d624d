import { ApiError } from '../api/ApiError';
import { applyChanges, convertEventToChanges } from '../store/replica';
import { createBackoff, createTimer } from './clock';
import { coalesceCalls } from './coalesceCalls';
import { commitChanges } from './commitChanges';
import { isNotFound } from './failures';

// How long an acknowledged write waits for its socket event before a pull fetches it.
const EVENT_TIMEOUT_MS = 250;

/** Keeps the open project's confirmed records equal to the server's, by events and pulls. */
export function createReplicator(context) {
  const { api, store, cache, queue, clock, notify, isRunning, canConnect } = context;
  const backoff = createBackoff(context);
  const eventTimer = createTimer(clock);
  // Replaced each time a project is opened, so that late results for the last one are ignored.
  let subscription = null;

  const getCursor = () => store.getState().replica?.version ?? 0;
  const isOpen = (projectId) => subscription?.projectId === projectId;

  function commitReplica(replica) {
    commitChanges(store, { replica, projectStatus: 'ready' });
    cache.save(replica).then(() => isRunning() && queue.removeConfirmed());
  }

  function markLoadFailed() {
    if (!store.getState().replica) store.setState({ projectStatus: 'error' });
  }

  function removeProject(projectId, reason = null) {
    const cached = cache.listProjects().find(({ project }) => project.id === projectId);
    const project = isOpen(projectId) ? store.getState().view.project : cached?.project;
    if (isOpen(projectId)) {
      subscription = null;
      commitChanges(store, { replica: null, projectStatus: 'removed' });
    }
    cache.remove(projectId);
    const discardedCount = queue.removeProject(projectId);
    context.onProjectRemoved(projectId);
    if (project || discardedCount > 0) {
      const label = project?.name ?? null;
      notify({ type: 'projectRemoved', projectId, label, reason, discardedCount });
    }
  }

  async function fetchChanges(projectId, sinceVersion, options) {
    try {
      const changes = await api.projects.fetchChanges(projectId, sinceVersion, options);
      if (typeof changes?.version !== 'number') {
        throw new ApiError({ kind: 'network', message: 'changes response has no version' });
      }
      context.reportOutcome(null);
      return { changes };
    } catch (error) {
      context.reportOutcome(error);
      return { error };
    }
  }

  async function pullChanges(current, sinceVersion) {
    const { changes, error } = await fetchChanges(current.projectId, sinceVersion, {
      isLarge: current.hasTimedOut,
    });
    // After an import or a long absence, the changes can be as large as a full load.
    current.hasTimedOut = error?.kind === 'timeout';
    if (current !== subscription || !isRunning()) return;
    if (error && isNotFound(error)) return removeProject(current.projectId);
    if (error) {
      markLoadFailed();
      if (canConnect()) backoff.schedule(current.pull);
      return;
    }
    backoff.reset();
    const { replica } = store.getState();
    if (changes.version < sinceVersion) {
      // The server was restored from a backup, so the replica holds versions that it never had.
      commitChanges(store, { replica: null, projectStatus: 'loading' });
      cache.remove(current.projectId);
      await pullChanges(current, 0);
    } else if (!replica || changes.version > replica.version) {
      commitReplica(applyChanges(replica, changes));
    }
  }

  function subscribeToProject(projectId) {
    const current = { projectId };
    const cacheLoaded = context.waitUntilLoaded().then(async () => {
      const replica = await cache.load(projectId);
      if (replica && current === subscription) {
        commitChanges(store, { replica, projectStatus: 'ready' });
        queue.removeConfirmed();
      }
    });
    current.pull = coalesceCalls(async () => {
      await cacheLoaded;
      if (current !== subscription) return;
      if (canConnect()) await pullChanges(current, getCursor());
      else markLoadFailed();
    });
    subscription = current;
    commitChanges(store, { projectId, replica: null, projectStatus: 'loading' });
  }

  function stop() {
    backoff.reset();
    eventTimer.cancel();
  }

  /** Resolves, and never rejects, after a pull that began after this call. */
  const pull = async () => subscription?.pull();

  return {
    pull,
    removeProject,
    stop,

    /** @param {string|null} projectId Null closes the open project. */
    openProject(projectId) {
      if (!isOpen(projectId)) {
        stop();
        subscription = null;
        if (projectId) subscribeToProject(projectId);
        else commitChanges(store, { projectId: null, replica: null, projectStatus: 'loading' });
      }
      return pull();
    },

    /** Applies the event that follows the cursor. Returns true if it shows that one was missed. */
    handleEvent(event) {
      const changes = convertEventToChanges(event);
      if (!changes && event.type !== 'project.changed') return false;
      if (!isOpen(event.projectId) || event.version <= getCursor()) return false;
      const { replica } = store.getState();
      const isNext = event.version === getCursor() + 1;
      if (replica && changes && isNext) commitReplica(applyChanges(replica, changes));
      else pull();
      return Boolean(replica) && !isNext;
    },

    /** Compares a heartbeat's versions with the cursor. Returns true if an event was missed. */
    handleVersions(versions) {
      // A project created after the heartbeat was built is missing too, so only a 404 removes one.
      for (const { project, version } of cache.listProjects()) {
        if (project.id in versions || isOpen(project.id)) continue;
        fetchChanges(project.id, version).then(({ error }) => {
          if (error && isNotFound(error) && isRunning()) removeProject(project.id);
        });
      }
      if (!subscription) return false;
      const version = versions[subscription.projectId];
      if (version !== getCursor()) pull();
      return version > getCursor() && store.getState().replica !== null;
    },

    /** Pulls unless the socket delivers `version` soon. */
    expectVersion(projectId, version) {
      if (!isOpen(projectId) || version <= getCursor()) return;
      const current = subscription;
      current.expectedVersion = version;
      if (eventTimer.isScheduled()) return;
      eventTimer.schedule(() => current.expectedVersion > getCursor() && pull(), EVENT_TIMEOUT_MS);
    },
  };
}
