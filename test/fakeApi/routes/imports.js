import { buildItem } from '../../builders';
import { listItems, requireAdmin, requireProject } from '../database';
import { commitVersion } from '../projectWrite';

const TITLES = ['Choose a seat', 'Refund a ticket'];

/** The fake parses no CSV: every file has the two stories of `TITLES`, and gets this report. */
export const IMPORT_REPORT = {
  source: 'jira',
  counts: { stories: TITLES.length, tasks: 0, issues: 0, releases: 0 },
  rows: [
    {
      row: 2,
      title: TITLES[0],
      isSkipped: false,
      reasons: [{ code: 'points_rounded', value: '4', replacement: '5' }],
    },
    {
      row: 4,
      title: 'Booking',
      isSkipped: true,
      reasons: [{ code: 'epic', value: null, replacement: null }],
    },
  ],
  leftOut: [{ kind: 'sprints', name: '', rowCount: 2 }],
};

function importItems(request) {
  const { db, params, query } = request;
  const project = requireProject(request, params.id);
  requireAdmin(request, project.workspaceId);
  if (!query.dryRun) {
    const changes = TITLES.map((title) => {
      const number = listItems(db, project.id).length + 1;
      const item = buildItem({ projectId: project.id, title, number });
      db.items.set(item.id, item);
      return { type: 'item', id: item.id, action: 'created', data: item };
    });
    commitVersion(request, project.id, changes);
  }
  return { body: IMPORT_REPORT };
}

export const importRoutes = { 'POST /projects/{id}/import': importItems };
