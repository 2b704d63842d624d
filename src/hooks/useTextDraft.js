import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useLatestCallback, useOverlay } from '../components/ui';
import { TEXT_FIELD_RULES } from '../domain/itemText';
import { useProjectActions } from './useProjectActions';
import { useSyncClient } from './useSyncClient';

const AUTOSAVE_DELAY_MS = 1000;

/**
 * Edits the title or description of `item`. From focus to blur the input shows a draft, which a
 * teammate's change does not touch. Valid text is saved after a pause, on blur, on unmount and in
 * the background. Invalid text stays in the input, and is kept as unsaved text when the user leaves.
 * @param {object} item
 * @param {'title' | 'description'} field
 */
export function useTextDraft(item, field) {
  const { t } = useTranslation('item');
  const { showToast } = useOverlay();
  const { getEditBase, getItemKey, updateItem } = useProjectActions();
  const sync = useSyncClient();
  const { normalize, validate } = TEXT_FIELD_RULES[field];
  const [draft, setDraft] = useState(null);
  const savedTextRef = useRef(null);
  const errorKey = draft && validate(normalize(draft.text));

  function changeText(text) {
    if (!draft) savedTextRef.current = normalize(item[field]);
    const base = draft?.base ?? { text: item[field], updatedAt: getEditBase(item, field) };
    setDraft({ text, base });
  }

  function saveText(text) {
    if (text === savedTextRef.current) return;
    savedTextRef.current = text;
    updateItem(item.id, { [field]: text }, { baseUpdatedAt: draft.base.updatedAt });
  }

  const saveDraft = useLatestCallback(() => {
    if (draft && !errorKey) saveText(normalize(draft.text));
  });

  function keepInvalidDraft() {
    sync.keepUnsavedText({ itemId: item.id, field, text: draft.text });
    setDraft(null);
  }

  const handleAppStateChange = useLatestCallback((appState) => {
    saveDraft();
    if (appState === 'background' && errorKey && errorKey !== 'required') keepInvalidDraft();
  });

  const handleUnmount = useLatestCallback(() => {
    saveDraft();
    if (!errorKey) return;
    const key = getItemKey(item);
    if (errorKey === 'required') {
      // An autosave can have stored the part that was left while the text was being erased.
      saveText(normalize(draft.base.text));
      showToast({ message: t('text.titleRestored', { key }) });
    } else {
      keepInvalidDraft();
      showToast({ message: t(`text.kept.${field}`, { key }) });
    }
  });

  useEffect(() => {
    if (!draft) return undefined;
    const timer = setTimeout(saveDraft, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, saveDraft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', handleAppStateChange);
    return () => {
      subscription.remove();
      handleUnmount();
    };
  }, [handleAppStateChange, handleUnmount]);

  return {
    text: draft?.text ?? item[field],
    errorKey,
    changeText,
    beginEdit: () => changeText(draft?.text ?? item[field]),
    endEdit() {
      saveDraft();
      if (!errorKey) setDraft(null);
    },
  };
}
