import { isFinished } from './status';

/**
 * @typedef {{id: string, number: number|null, title: string, points: number|null,
 *   previousPoints: number|null}} ReportStory `previousPoints` is null except when re-estimated.
 * @typedef {{points: number, stories: ReportStory[]}} ReportFigure
 */

/** A story without a number is waiting for the server, and comes last. */
const getSortNumber = (story) => story.number ?? Number.MAX_SAFE_INTEGER;

function buildFigure(items) {
  const stories = items
    .map(({ id, number, title, points, previousPoints = null }) => {
      return { id, number, title, points, previousPoints };
    })
    .sort((first, second) => getSortNumber(first) - getSortNumber(second));
  const points = stories.reduce(
    (sum, story) => sum + (story.points ?? 0) - (story.previousPoints ?? 0),
    0
  );
  return { points, stories };
}

/**
 * Compares the stories that a sprint held at its start with the `items` that it holds now.
 * committed + added - removed + reestimated = done + carriedOver.
 * @returns {Record<'committed'|'added'|'removed'|'reestimated'|'done'|'carriedOver', ReportFigure>}
 */
export function buildSprintReport(committedStories, items) {
  const stories = items.filter((item) => item.type === 'story');
  const storiesById = new Map(stories.map((story) => [story.id, story]));
  const committedPointsById = new Map(committedStories.map(({ id, points }) => [id, points]));
  const keptStories = stories
    .filter(({ id }) => committedPointsById.has(id))
    .map((story) => ({ ...story, previousPoints: committedPointsById.get(story.id) }));
  return {
    committed: buildFigure(
      committedStories.map((story) => ({
        ...story,
        title: (storiesById.get(story.id) ?? story).title,
      }))
    ),
    added: buildFigure(stories.filter(({ id }) => !committedPointsById.has(id))),
    removed: buildFigure(committedStories.filter(({ id }) => !storiesById.has(id))),
    reestimated: buildFigure(keptStories.filter((story) => story.points !== story.previousPoints)),
    done: buildFigure(stories.filter((story) => isFinished(story.status))),
    carriedOver: buildFigure(stories.filter((story) => !isFinished(story.status))),
  };
}
