import { Pressable, StyleSheet } from 'react-native';

/**
 * The base of every control: a Pressable with a role, a label and pressed and disabled looks.
 * @param {object} props Also takes the props of Pressable.
 * @param {string} props.label The accessibility label.
 * @param {string} [props.role]
 * @param {boolean} [props.isDisabled]
 * @param {boolean} [props.hasPressedLook] Pass false while a long press has lifted the control.
 */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  hasPressedLook = true,
  style,
  ...props
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && hasPressedLook && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
