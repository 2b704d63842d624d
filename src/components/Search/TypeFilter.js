import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Pill } from '../ui';

const TYPES = [null, 'story', 'task', 'issue'];

/**
 * A pill for each item type, with its number of matches. `value` null stands for every type.
 * @param {{matches: object[], value: string | null, onChange: (type: string | null) => void}} props
 */
export function TypeFilter({ matches, value, onChange }) {
  const { t } = useTranslation('search');
  const countMatches = (type) => matches.filter((item) => !type || item.type === type).length;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.pills}>
      {TYPES.map((type) => (
        <Pill
          key={type}
          label={`${t(`types.${type ?? 'all'}`)} ${countMatches(type)}`}
          isSelected={type === value}
          maxFontScale={1.5}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  pills: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
