import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { IconButton } from './IconButton';
import { KeyboardBar } from './KeyboardBar';
import { TextField } from './TextField';
import { useBackHandler } from './useBackHandler';
import { useConfirmDiscardText } from './useConfirmDiscardText';

/**
 * A field above the keyboard that adds one record for each Return and stays open for the next.
 * Mount it as the last child of the screen's column. Closing it over typed text asks first.
 * @param {object} props
 * @param {string} props.label The field's accessibility label.
 * @param {string} props.placeholder
 * @param {(text: string) => string | null} props.validate Returns a key of `validation`, or null.
 * @param {(text: string) => void} props.onSubmit Receives valid, trimmed text.
 * @param {() => void} props.onClose
 * @param {(hasText: boolean) => void} [props.onHasTextChange] For a screen that can be left.
 * @param {import('react').ReactNode} [props.children] Drawn above the field.
 */
export function QuickAddBar({
  label,
  placeholder,
  validate,
  onSubmit,
  onClose,
  onHasTextChange,
  children,
}) {
  const { t } = useTranslation();
  const confirmDiscardText = useConfirmDiscardText();
  const inputRef = useRef(null);
  const [text, setText] = useState('');
  const [errorKey, setErrorKey] = useState(null);
  const hasText = text.trim() !== '';

  useEffect(() => {
    onHasTextChange?.(hasText);
  }, [hasText, onHasTextChange]);

  function handleChangeText(nextText) {
    setText(nextText);
    setErrorKey(null);
  }

  function handleSubmit() {
    const trimmedText = text.trim();
    const nextErrorKey = validate(trimmedText);
    setErrorKey(nextErrorKey);
    inputRef.current?.focus();
    if (nextErrorKey) return;
    setText('');
    onSubmit(trimmedText);
  }

  async function handleClose() {
    if (!hasText || (await confirmDiscardText())) onClose();
  }

  useBackHandler(true, handleClose);

  return (
    <KeyboardBar>
      {children}
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon="x"
          color="secondaryText"
          label={t('close')}
          onPress={handleClose}
          style={styles.close}
        />
        <TextField
          ref={inputRef}
          label={label}
          isLabelHidden
          placeholder={placeholder}
          value={text}
          error={errorKey && t(`validation.${errorKey}`)}
          autoFocus
          autoCapitalize="sentences"
          returnKeyType="next"
          blurOnSubmit={false}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
          style={styles.field}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('add')}
          onPress={handleSubmit}
          style={styles.submit}
        />
      </View>
    </KeyboardBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  close: { height: sizes.control, marginLeft: -spacing.md },
  field: { flex: 1 },
  submit: { width: sizes.control, height: sizes.control, marginLeft: spacing.sm },
});
