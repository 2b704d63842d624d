export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, screen: 16 };

export const radius = {
  badge: 8,
  smallCard: 10,
  control: 14,
  card: 16,
  banner: 20,
  sheet: 28,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  pill: 36,
  control: 52,
  fab: 60,
  /** Bottom padding that lets the last row of a list scroll clear of the floating button. */
  fabClearance: 92,
  drawer: 300,
  activityPanel: 320,
  /** Maximum width of forms and sheets. */
  contentWidth: 560,
  /** Minimum window width for two columns of cards, at the default font scale. */
  twoColumnWidth: 680,
  tabletBreakpoint: 768,
};
