import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../domain/validation';
import { createStyles, sizes, spacing, typography } from '../../theme';
import { BaseInput, useIsNarrowerThan } from '../ui';

// Far above the limit, so the user can shorten a long paste, but the stored draft stays small.
const MAX_DRAFT_LENGTH = LIMITS.comment * 10;
const MAX_HEIGHT = 132;
// With less room for text than this, the placeholder would take two lines.
const PLACEHOLDER_MIN_WIDTH = 260;

/** @param {{isInvalid: boolean}} props Also takes the props and the ref of BaseInput. */
export function CommentInput({ isInvalid, onFocus, ...props }) {
  const { t } = useTranslation('comments', { keyPrefix: 'composer' });
  const styles = useStyles();
  const isNarrow = useIsNarrowerThan(PLACEHOLDER_MIN_WIDTH);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <BaseInput
      label={t('label')}
      placeholder={t(isNarrow ? 'label' : 'placeholder')}
      multiline
      maxLength={MAX_DRAFT_LENGTH}
      autoCapitalize="sentences"
      onFocus={() => {
        setIsFocused(true);
        onFocus?.();
      }}
      onBlur={() => setIsFocused(false)}
      style={[styles.input, isFocused && styles.focused, isInvalid && styles.invalid]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md - 1,
    paddingBottom: spacing.md - 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: sizes.touchTarget / 2,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
