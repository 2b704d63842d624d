import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getMovePosition } from '../domain/reorder';
import { useProjectActions } from './useProjectActions';

/**
 * Returns a stable function that moves a task within its story and announces its new position.
 * @returns {(task: object, indexOffset: number) => void}
 */
export function useMoveTask() {
  const { t } = useTranslation('item');
  const { getTasks, moveItem } = useProjectActions();
  return useCallback(
    (task, indexOffset) => {
      const tasks = getTasks(task.parentId);
      const toIndex = tasks.findIndex(({ id }) => id === task.id) + indexOffset;
      const position = getMovePosition(tasks, task.id, toIndex);
      if (!position) return;
      moveItem(task.id, position);
      AccessibilityInfo.announceForAccessibility(
        t('tasks.position', { number: toIndex + 1, total: tasks.length })
      );
    },
    [getTasks, moveItem, t]
  );
}
