import { useCollapseOnScroll } from '../Board/useCollapseOnScroll';
import { SprintBanner } from '../Sprint/SprintBanner';

/** Holds the collapsed state, so that scrolling renders only the banner. */
export function CollapsingBanner({ sprintId, scrollOffset, isCollapsed = false }) {
  const isScrolled = useCollapseOnScroll(scrollOffset);
  return <SprintBanner sprintId={sprintId} isCollapsed={isCollapsed || isScrolled} />;
}
