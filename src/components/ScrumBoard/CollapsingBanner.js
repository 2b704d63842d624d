import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { useCollapseOnScroll } from '../Board/useCollapseOnScroll';
import { SprintBanner } from '../Sprint/SprintBanner';

/** Holds the collapsed state, so that scrolling renders only the banner. */
export const CollapsingBanner = memo(function CollapsingBanner({
  sprintId,
  scrollOffset,
  isCollapsed = false,
}) {
  const isScrolled = useCollapseOnScroll(scrollOffset);
  return (
    <View style={styles.banner}>
      <SprintBanner sprintId={sprintId} isCollapsed={isCollapsed || isScrolled} />
    </View>
  );
});

const styles = StyleSheet.create({ banner: { paddingHorizontal: spacing.screen } });
