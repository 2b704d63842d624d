import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsSection } from '../Settings/SettingsSection';
import { Button } from '../ui';
import { InfoRow } from './InfoRow';

const KIND_ICONS = { sprints: 'repeat', comments: 'message-circle' };
// A Jira export with all its fields has dozens of columns that Furlong has no use for.
const COLLAPSED_COLUMN_COUNT = 6;

/** @param {{leftOut: import('../../api/imports').ImportReport['leftOut']}} props */
export function LeftOutSection({ leftOut }) {
  const { t } = useTranslation('import', { keyPrefix: 'leftOut' });
  const [isExpanded, setIsExpanded] = useState(false);
  if (leftOut.length === 0) return null;

  // The count matters: a column such as Priority is kept for issues and left out for the rest.
  const names = leftOut
    .filter(({ kind }) => kind === 'column')
    .map(({ name, rowCount }) => t('column', { name: name || t('unnamed'), count: rowCount }));
  const visibleNames = isExpanded ? names : names.slice(0, COLLAPSED_COLUMN_COUNT);
  return (
    <SettingsSection title={t('heading')}>
      {leftOut
        .filter(({ kind }) => kind !== 'column')
        .map(({ kind, rowCount }) => (
          <InfoRow
            key={kind}
            icon={KIND_ICONS[kind]}
            title={t(kind)}
            message={t('rows', { count: rowCount })}
          />
        ))}
      {names.length > 0 && (
        <InfoRow
          icon="columns"
          title={t('columns', { count: names.length })}
          message={visibleNames.join(', ')}>
          {names.length > COLLAPSED_COLUMN_COUNT && (
            <Button
              variant="link"
              label={t(isExpanded ? 'showFewer' : 'showAll')}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </InfoRow>
      )}
    </SettingsSection>
  );
}
