/**
 * Returns the props that offer `actions` to a screen reader.
 * @param {Array<{label: string, onPress: () => void} | false | undefined>} actions Falsy ones are skipped.
 */
export function createActionProps(actions) {
  const availableActions = actions.filter(Boolean);
  return {
    accessibilityActions: availableActions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      availableActions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
