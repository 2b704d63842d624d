import { requireProject } from '../database';
import { respondWithPage } from '../pagination';

const ITEM_TYPES_BY_BOARD = { backlog: 'story', issues: 'issue' };

export const activityRoutes = {
  'GET /projects/{id}/activity'(request) {
    const { db, params, query } = request;
    const project = requireProject(request, params.id);
    const entries = db.activity.filter(({ projectId, itemId, itemType }) => {
      const item = db.items.get(itemId);
      return (
        projectId === project.id &&
        (!query.board || itemType === ITEM_TYPES_BY_BOARD[query.board]) &&
        (!query.itemId || itemId === query.itemId) &&
        (!query.sprintId || item?.sprintId === query.sprintId) &&
        (!query.releaseId || item?.releaseId === query.releaseId)
      );
    });
    return respondWithPage(entries, query);
  },
};
