import { useState } from 'react';

import { findMentionQuery, insertMention, suggestMembers } from '../../domain/mentions';
import { useMembers } from '../../hooks/useProjectData';
import { useSyncClient } from '../../hooks/useSyncClient';

/**
 * Follows the cursor of the composer's input, and suggests teammates for the "@" before it.
 * @param {import('../../hooks/useCommentDraft').Draft} draft
 * @param {(changes: object) => void} updateDraft
 */
export function useMentionInput({ text, pickedIds }, updateDraft) {
  const members = useMembers();
  const { userId } = useSyncClient();
  // `isForced` holds for one change only: a permanently controlled selection breaks IME input.
  const [selection, setSelection] = useState(null);
  const cursor = Math.min(selection?.end ?? Infinity, text.length);
  const query = findMentionQuery(text, cursor);
  const teammates = members.filter((member) => member.userId !== userId);

  return {
    suggestions: query ? suggestMembers(teammates, query.prefix) : [],

    pickMember(member) {
      const result = insertMention(text, query, member, members);
      updateDraft({ text: result.text, pickedIds: [...pickedIds, member.userId] });
      setSelection({ end: result.cursor, isForced: true });
    },

    inputProps: {
      value: text,
      selection: selection?.isForced ? { start: cursor, end: cursor } : undefined,
      onSelectionChange: ({ nativeEvent }) => setSelection({ end: nativeEvent.selection.end }),
      onChangeText(nextText) {
        setSelection((current) => (current?.isForced ? null : current));
        updateDraft({ text: nextText });
      },
    },
  };
}
