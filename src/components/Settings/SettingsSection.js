import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { createStyles, sizes, spacing } from '../../theme';
import { Card } from '../ui';
import { SectionHeading } from './SectionHeading';

/** @param {{title: string, children: import('react').ReactNode}} props One SettingsRow a child. */
export function SettingsSection({ title, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  card: { padding: 0 },
  divider: { height: 1, marginLeft: sizes.pill + 2 * spacing.md, backgroundColor: colors.border },
}));
