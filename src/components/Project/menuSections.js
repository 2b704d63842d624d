/** The left menu. `navigation.json` names each section by `key` and each entry by `route`. */
export const MENU_SECTIONS = [
  {
    key: 'boards',
    entries: [
      { route: 'Backlog', icon: 'list' },
      { route: 'ScrumBoard', icon: 'columns' },
      { route: 'ReleaseBoard', icon: 'flag' },
      { route: 'IssueBoard', icon: 'alert-circle' },
    ],
  },
  {
    key: 'analytics',
    entries: [
      { route: 'SprintAnalytics', icon: 'trending-down' },
      { route: 'ReleaseAnalytics', icon: 'bar-chart-2' },
    ],
  },
  {
    key: 'team',
    entries: [
      { route: 'MyWork', icon: 'user-check' },
      { route: 'Members', icon: 'users' },
      { route: 'Settings', icon: 'settings' },
    ],
  },
];

export function isMenuRoute(routeName) {
  return MENU_SECTIONS.some(({ entries }) => entries.some(({ route }) => route === routeName));
}
