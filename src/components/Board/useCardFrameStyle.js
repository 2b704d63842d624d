import { createStyles, radius } from '../../theme';
import { CARD_SPACING } from './dragGeometry';

/** Returns the style of the outermost view of a card on any board. */
export function useCardFrameStyle(isLifted) {
  const styles = useStyles();
  return [styles.card, isLifted && styles.lifted];
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    marginBottom: CARD_SPACING,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.smallCard,
    backgroundColor: colors.card,
  },
  lifted: { borderColor: colors.primary, boxShadow: shadows.lifted },
}));
