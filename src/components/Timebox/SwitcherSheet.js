import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, SheetContent, useOverlay } from '../ui';

const PAGE_SIZE = 8;

/**
 * Lists sprints or releases a page at a time, and closes when one is chosen.
 * @param {object} props
 * @param {'sprint' | 'release'} props.namespace
 * @param {{id: string}[]} props.records
 * @param {import('react').ComponentType} props.Option Takes `record` and the props of OptionRow.
 * @param {string} props.selectedId
 * @param {(id: string) => void} props.onSelect
 * @param {import('react').ReactNode} props.children Drawn under the list.
 */
export function SwitcherSheet({ namespace, records, Option, selectedId, onSelect, children }) {
  const { t } = useTranslation(namespace);
  const { closeSheet } = useOverlay();
  const [visibleCount, setVisibleCount] = useState(() =>
    Math.max(PAGE_SIZE, records.findIndex(({ id }) => id === selectedId) + 1)
  );

  function handleSelect(id) {
    closeSheet();
    onSelect(id);
  }

  return (
    <SheetContent title={t('switcher.title')}>
      {records.slice(0, visibleCount).map((record) => (
        <Option
          key={record.id}
          record={record}
          isSelected={record.id === selectedId}
          onPress={() => handleSelect(record.id)}
        />
      ))}
      {records.length > visibleCount && (
        <Button
          isCompact
          variant="secondary"
          label={t('switcher.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {children}
    </SheetContent>
  );
}
