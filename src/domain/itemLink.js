/** @typedef {{projectId: string, itemId: string, commentId?: string}} ItemLink */

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const ITEM_LINK = new RegExp(
  `^furlong://projects/(${UUID})/items/(${UUID})(?:/comments/(${UUID}))?/?(?:[?#].*)?$`
);

/** @param {ItemLink} link */
export function formatItemLink({ projectId, itemId, commentId }) {
  const url = `furlong://projects/${projectId}/items/${itemId}`;
  return commentId ? `${url}/comments/${commentId}` : url;
}

/** Whether `url` is meant for this app and names a destination, valid or not. */
export function isAppLink(url) {
  return /^furlong:\/+[^/]/i.test(url);
}

/** @returns {ItemLink | null} */
export function parseItemLink(url) {
  const match = ITEM_LINK.exec(url.toLowerCase());
  return match && { projectId: match[1], itemId: match[2], commentId: match[3] };
}
