import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ISSUE_COLUMNS } from '../../domain/issues';
import { createStyles, radius, spacing } from '../../theme';
import { COLUMN_GAP } from '../Board/boardColumns';
import { IsDraggingContext } from '../Board/dragContexts';
import { DropZone } from '../Board/DropZone';
import { STATUS_APPEARANCE } from '../Item/itemAppearance';
import { ToneTile } from '../Item/ToneTile';
import { Text } from '../ui';

export const STATUS_GROUP = 'status';

function StatusZone({ status, isVisible }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.fill}>
      {isVisible && (
        <View style={[StyleSheet.absoluteFill, styles.panel]}>
          <ToneTile {...STATUS_APPEARANCE[status]} />
          <Text variant="section" maxFontSizeMultiplier={1.5} style={styles.name}>
            {t(`status.${status}`)}
          </Text>
        </View>
      )}
      <DropZone id={status} group={STATUS_GROUP} style={styles.fill} />
    </View>
  );
}

/**
 * Covers the columns with one drop zone for each status during a drag. A section can start
 * thousands of rows down its column, so the sections themselves cannot be the targets.
 */
export function StatusZones() {
  const styles = useStyles();
  const isDragging = useContext(IsDraggingContext);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.row, isDragging && styles.cover]}>
      {Object.entries(ISSUE_COLUMNS).map(([column, statuses]) => (
        <View key={column} style={styles.column}>
          {statuses.map((status) => (
            <StatusZone key={status} status={status} isVisible={isDragging} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: COLUMN_GAP, pointerEvents: 'none' },
  cover: { backgroundColor: colors.background },
  column: { flex: 1, gap: COLUMN_GAP },
  fill: { flex: 1 },
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  name: { textAlign: 'center' },
}));
