export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

/** Returns the number of stories, tasks and issues that an import's report adds. */
export function countImportedItems({ counts }) {
  return counts.stories + counts.tasks + counts.issues;
}

/** Splits a report's rows into the skipped and the changed ones. */
export function groupReportRows({ rows }) {
  return {
    skipped: rows.filter((row) => row.isSkipped),
    changed: rows.filter((row) => !row.isSkipped),
  };
}
