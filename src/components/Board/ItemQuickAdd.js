import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewItemBar } from '../Item/NewItemBar';
import { Text } from '../ui';
import { SeverityOptions } from './SeverityOptions';

/**
 * Creates one item for each title that is typed. An issue also takes a severity.
 *
 * @param {object} props
 * @param {'story' | 'task' | 'issue'} props.type
 * @param {object} [props.fields] Further fields of each item, such as its release.
 * @param {string} [props.destinationName] The release, sprint or story that receives the items.
 * @param {(itemId: string) => void} props.onAdded
 * @param {() => void} props.onClose
 */
export function ItemQuickAdd({ type, fields, destinationName, onAdded, onClose }) {
  const { t } = useTranslation('board');
  const [severity, setSeverity] = useState('medium');
  const isIssue = type === 'issue';

  return (
    <NewItemBar
      label={t(`quickAdd.${type}.label`)}
      placeholder={t(`quickAdd.${type}.placeholder`)}
      fields={{ type, ...(isIssue && { severity }), ...fields }}
      onAdded={onAdded}
      onClose={onClose}>
      {destinationName && (
        <Text variant="smallCard" color="secondaryText" numberOfLines={1}>
          {t(`quickAdd.${type}.destination`, { name: destinationName })}
        </Text>
      )}
      {isIssue && <SeverityOptions value={severity} onChange={setSeverity} />}
    </NewItemBar>
  );
}
