import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SEVERITIES } from '../../domain/issues';
import { spacing } from '../../theme';
import { SEVERITY_APPEARANCE } from '../Item/itemAppearance';
import { Pill, useIsNarrowerThan } from '../ui';

const ICON_MIN_WIDTH = 380;

/** @param {{value: string, onChange: (severity: string) => void}} props */
export function SeverityOptions({ value, onChange }) {
  const { t } = useTranslation();
  const hasIcons = !useIsNarrowerThan(ICON_MIN_WIDTH);
  return (
    <View role="radiogroup" aria-label={t('item:severity.title')} style={styles.row}>
      {SEVERITIES.map((severity) => (
        <Pill
          key={severity}
          role="radio"
          aria-checked={severity === value}
          aria-selected={undefined}
          label={t(`severity.${severity}`)}
          icon={hasIcons ? SEVERITY_APPEARANCE[severity].icon : undefined}
          isSelected={severity === value}
          onPress={() => onChange(severity)}
          maxFontScale={1.6}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, rowGap: spacing.sm },
  option: { flexGrow: 1, justifyContent: 'center', gap: 2, paddingHorizontal: spacing.sm },
});
