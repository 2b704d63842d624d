import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const DEFAULT_BROWSER_FONT_SIZE = 16;
const SCALED_PROPERTIES = ['fontSize', 'lineHeight'];

function scaleTextProps(props, fontScale) {
  if (props.allowFontScaling === false) return props;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const style = StyleSheet.flatten(props.style);
  const scaledEntries = SCALED_PROPERTIES.filter((name) => style[name]).map((name) => [
    name,
    style[name] * multiplier,
  ]);
  return { ...props, style: [props.style, Object.fromEntries(scaledEntries)] };
}

/**
 * Applies the browser's font size setting as a phone applies its font scale: 32 px is 200%.
 * React Native Web fixes `fontScale` at 1, and ignores the props that limit it.
 */
export function installFontScaling() {
  const fontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
  const fontScale = fontSize / DEFAULT_BROWSER_FONT_SIZE;
  if (fontScale === 1) return;

  function setFontScale() {
    Dimensions.get('window').fontScale = fontScale;
    Dimensions.get('screen').fontScale = fontScale;
  }
  setFontScale();
  // A resize resets the value. This listener precedes those of the app.
  Dimensions.addEventListener('change', setFontScale);

  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(scaleTextProps(props, fontScale), ref);
  }
}
