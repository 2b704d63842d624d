import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createStyles, radius, sizes, spacing, typography, useTheme } from '../../theme';
import { BaseInput, InlineError } from '../ui';

/**
 * Text that is edited in place and grows with its content.
 * @param {object} props Also takes the props of BaseInput.
 * @param {string} props.label
 * @param {ReturnType<typeof import('../../hooks/useTextDraft').useTextDraft>} props.draft
 * @param {string} props.variant A key of the theme's `typography`.
 * @param {string} [props.color] A key of the theme's `colors`, used while it is not focused.
 * @param {import('react').Ref<import('react-native').View>} [props.errorRef]
 * @param {(isFocused: boolean) => void} props.onFocusChange
 */
export function DraftInput({
  label,
  draft,
  variant,
  color = 'text',
  errorRef,
  onFocusChange,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocusChange(hasFocus) {
    setIsFocused(hasFocus);
    onFocusChange(hasFocus);
    if (hasFocus) draft.beginEdit();
    else draft.endEdit();
  }

  return (
    <>
      <BaseInput
        label={label}
        value={draft.text}
        multiline
        scrollEnabled={false}
        autoCapitalize="sentences"
        onChangeText={draft.changeText}
        onFocus={() => handleFocusChange(true)}
        onBlur={() => handleFocusChange(false)}
        style={[
          styles.input,
          typography[variant],
          { color: colors[isFocused ? 'text' : color] },
          isFocused && styles.focused,
          draft.errorKey && styles.invalid,
          style,
        ]}
        {...props}
      />
      <InlineError
        ref={errorRef}
        message={draft.errorKey && t(`validation.${draft.errorKey}`)}
        style={styles.error}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: sizes.touchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm - 1,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.transparent,
    borderRadius: radius.smallCard,
    textAlignVertical: 'top',
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  error: { marginVertical: spacing.sm },
}));
