import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing, typography } from '../../theme';
import { BaseInput } from './BaseInput';
import { IconButton } from './IconButton';
import { InlineError } from './InlineError';
import { Text } from './Text';

/**
 * @param {object} props Also takes the props and the ref of BaseInput.
 * @param {string} props.label
 * @param {boolean} [props.isLabelHidden] Keeps the label for screen readers only.
 * @param {string | null} [props.error]
 * @param {string} [props.hint] Shown under the field while there is no error.
 * @param {boolean} [props.isPassword] Masks the text and adds a button that reveals it.
 * @param {object} [props.style] The style of the container.
 */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  isPassword,
  onFocus,
  onBlur,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="secondaryText">
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
        <BaseInput
          label={label}
          secureTextEntry={isPassword && !isRevealed}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? 'eye-off' : 'eye'}
            label={t(isRevealed ? 'hidePassword' : 'showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <InlineError message={error} />
      {hint && !error ? (
        <Text variant="metadata" color="secondaryText">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0px 0px 0px 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0px 0px 0px 0.5px ${colors.danger}` },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.lg,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
