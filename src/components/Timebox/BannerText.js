import { Text } from '../ui';

export const MAX_BANNER_FONT_SCALE = 1.4;

/** Text in a board's banner. It scales less than other text, to leave the board its height. */
export function BannerText(props) {
  return (
    <Text
      variant="smallCard"
      color="onBanner"
      maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
      {...props}
    />
  );
}
