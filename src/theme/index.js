export { radius, sizes, spacing } from './metrics';
export { createStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { fontAssets, fontFamilies, typography } from './typography';
