import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { LIMITS } from '../../domain/validation';
import { createStyles, sizes, spacing, typography, useTheme } from '../../theme';

// Far above the limit, so the user can shorten a long paste, but the stored draft stays small.
const MAX_DRAFT_LENGTH = LIMITS.comment * 10;
const MAX_HEIGHT = 132;

/** @param {{isInvalid: boolean}} props Also takes the props and the ref of TextInput. */
export function CommentInput({ isInvalid, onFocus, ...props }) {
  const { t } = useTranslation('comments', { keyPrefix: 'composer' });
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <TextInput
      aria-label={t('label')}
      placeholder={t('placeholder')}
      multiline
      maxLength={MAX_DRAFT_LENGTH}
      autoCapitalize="sentences"
      maxFontSizeMultiplier={2}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondaryText}
      selectionColor={colors.primary}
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
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
