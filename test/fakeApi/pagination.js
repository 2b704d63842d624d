/** Answers with the page of `records` that follows `query.cursor`, which is a record's id. */
export function respondWithPage(records, { cursor, limit = 50 }) {
  const startIndex = records.findIndex((record) => record.id === cursor) + 1;
  const data = records.slice(startIndex, startIndex + limit);
  const hasMore = startIndex + limit < records.length;
  return { body: { data, nextCursor: hasMore ? data.at(-1).id : null } };
}

export function respondWithList(data) {
  return { body: { data, nextCursor: null } };
}
