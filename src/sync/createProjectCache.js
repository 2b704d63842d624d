import { assembleReplica, findChangedShards } from './cacheShards';
import { decodeValue, encodeValue } from './scopedStorage';

const DEFAULT_BUDGET_CHARACTERS = 24_000_000;

const getManifestKey = (projectId) => `${projectId}:manifest`;
const getShardKey = (projectId, name, { version }) => `${projectId}:${name}:${version}`;

function listShardKeys({ project, shards }) {
  return Object.entries(shards).map(([name, shard]) => getShardKey(project.id, name, shard));
}

function countCharacters(manifests) {
  const shards = manifests.flatMap((manifest) => Object.values(manifest.shards));
  return shards.reduce((sum, shard) => sum + shard.length, 0);
}

/**
 * Stores confirmed records. Changed shards go to new keys and the manifest is written last, so an
 * interrupted save leaves the previous version whole. No method rejects: the server has the data.
 */
export function createProjectCache({ storage, clock, budget = DEFAULT_BUDGET_CHARACTERS }) {
  const manifests = new Map();
  const unsavedReplicas = new Map();
  // Projects that did not fit. Without this, each event would write the whole project again.
  const suspendedProjectIds = new Set();
  let storedReplica = null;
  let lastOperation = Promise.resolve();

  const listManifests = () => Array.from(manifests.values());

  function runExclusively(operation) {
    lastOperation = lastOperation.then(operation).catch(() => null);
    return lastOperation;
  }

  async function readManifests() {
    const keys = await storage.listKeys();
    const texts = await storage.read(keys.filter((key) => key.endsWith(':manifest')));
    for (const manifest of texts.map(decodeValue)) {
      if (manifest?.project && manifest.shards) manifests.set(manifest.project.id, manifest);
    }
    const referencedKeys = new Set(listManifests().flatMap(listShardKeys));
    manifests.forEach((_, projectId) => referencedKeys.add(getManifestKey(projectId)));
    await storage.remove(keys.filter((key) => !referencedKeys.has(key)));
  }

  async function removeProject(projectId) {
    manifests.delete(projectId);
    if (storedReplica?.project.id === projectId) storedReplica = null;
    const keys = await storage.listKeys();
    await storage.remove(keys.filter((key) => key.startsWith(`${projectId}:`)));
  }

  async function suspendProject(projectId) {
    suspendedProjectIds.add(projectId);
    await removeProject(projectId);
  }

  async function evictLeastRecentlyUsed(keptProjectId) {
    const [oldest] = listManifests()
      .filter(({ project }) => project.id !== keptProjectId)
      .sort((first, second) => first.usedAt - second.usedAt);
    if (oldest) await suspendProject(oldest.project.id);
    return Boolean(oldest);
  }

  async function writeWithEviction(projectId, key, text) {
    try {
      await storage.write(key, text);
    } catch (error) {
      if (!(await evictLeastRecentlyUsed(projectId))) throw error;
      await writeWithEviction(projectId, key, text);
    }
  }

  async function writeReplica(replica) {
    const { version, project } = replica;
    const previousManifest = manifests.get(project.id);
    const previousReplica = storedReplica?.project.id === project.id ? storedReplica : null;
    const shards = previousReplica ? { ...previousManifest.shards } : {};
    const manifest = { version, project, usedAt: clock.now(), shards };

    for (const [name, records] of findChangedShards(previousReplica, replica)) {
      const text = encodeValue(records);
      shards[name] = { version, length: text.length };
      await writeWithEviction(project.id, getShardKey(project.id, name, shards[name]), text);
    }
    if (countCharacters([manifest]) > budget) return suspendProject(project.id);
    await writeWithEviction(project.id, getManifestKey(project.id), encodeValue(manifest));
    manifests.set(project.id, manifest);
    storedReplica = replica;

    const currentKeys = new Set(listShardKeys(manifest));
    const previousKeys = previousManifest ? listShardKeys(previousManifest) : [];
    await storage.remove(previousKeys.filter((key) => !currentKeys.has(key)));
    while (countCharacters(listManifests()) > budget) await evictLeastRecentlyUsed(project.id);
  }

  async function saveLatestReplica(projectId) {
    const replica = unsavedReplicas.get(projectId);
    if (!replica) return;
    try {
      if (!suspendedProjectIds.has(projectId)) await writeReplica(replica);
    } catch {
      await suspendProject(projectId);
    } finally {
      if (unsavedReplicas.get(projectId) === replica) unsavedReplicas.delete(projectId);
    }
  }

  async function readReplica(manifest) {
    const texts = await storage.read(listShardKeys(manifest));
    const shards = Object.entries(manifest.shards).map(([name, { length }], index) => {
      const records = texts[index]?.length === length ? decodeValue(texts[index]) : null;
      if (!Array.isArray(records)) throw new Error(`cache shard ${name} is damaged`);
      return [name, records];
    });
    return assembleReplica(manifest, shards);
  }

  async function loadProject(projectId) {
    suspendedProjectIds.delete(projectId);
    const manifest = manifests.get(projectId);
    if (!manifest) return null;
    storedReplica = await readReplica(manifest).catch(() => null);
    if (!storedReplica) {
      await removeProject(projectId);
      return null;
    }
    manifest.usedAt = clock.now();
    // A failure here only makes the project look less recently used.
    await storage.write(getManifestKey(projectId), encodeValue(manifest)).catch(() => {});
    return storedReplica;
  }

  return {
    /** Reads the manifests, and deletes what interrupted saves left behind. */
    initialize: () => runExclusively(readManifests),
    /** @returns {Promise<import('../store/replica').Replica|null>} Null if absent or damaged. */
    load: (projectId) => runExclusively(() => loadProject(projectId)),
    save(replica) {
      unsavedReplicas.set(replica.project.id, replica);
      return runExclusively(() => saveLatestReplica(replica.project.id));
    },
    remove(projectId) {
      unsavedReplicas.delete(projectId);
      return runExclusively(() => removeProject(projectId));
    },
    clear() {
      unsavedReplicas.clear();
      return runExclusively(async () => {
        manifests.clear();
        storedReplica = null;
        await storage.remove(await storage.listKeys());
      });
    },
    /** Frees space for the queue. Resolves with false when there is nothing left to evict. */
    evict: () => runExclusively(() => evictLeastRecentlyUsed(null)),
    listProjects: () => listManifests().map(({ project, version }) => ({ project, version })),
    /** The lowest cursor that a restart could load; Infinity if it would load from the server. */
    getStoredVersion: (projectId) =>
      manifests.get(projectId)?.version ?? (unsavedReplicas.has(projectId) ? 0 : Infinity),
  };
}
