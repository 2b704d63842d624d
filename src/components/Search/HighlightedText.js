import { Text as NativeText } from 'react-native';

import { splitByMatches } from '../../domain/textMatch';
import { createStyles } from '../../theme';

/**
 * The children of a Text, with each occurrence of a term marked.
 * @param {{text: string, terms: string[]}} props
 */
export function HighlightedText({ text, terms }) {
  const styles = useStyles();
  return splitByMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} testID="search-match" style={styles.match}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    )
  );
}

const useStyles = createStyles(({ colors, gradients }) => ({
  match: { color: colors.onPrimary, backgroundColor: gradients.brand[0] },
}));
