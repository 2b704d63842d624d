import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import activity from './en/activity.json';
import analytics from './en/analytics.json';
import auth from './en/auth.json';
import backlog from './en/backlog.json';
import board from './en/board.json';
import comments from './en/comments.json';
import common from './en/common.json';
import importTexts from './en/import.json';
import issues from './en/issues.json';
import item from './en/item.json';
import members from './en/members.json';
import myWork from './en/myWork.json';
import navigation from './en/navigation.json';
import notifications from './en/notifications.json';
import plan from './en/plan.json';
import release from './en/release.json';
import search from './en/search.json';
import settings from './en/settings.json';
import sprint from './en/sprint.json';
import sync from './en/sync.json';
import workspaces from './en/workspaces.json';

const en = {
  activity,
  analytics,
  auth,
  backlog,
  board,
  comments,
  common,
  import: importTexts,
  issues,
  item,
  members,
  myWork,
  navigation,
  notifications,
  plan,
  release,
  search,
  settings,
  sprint,
  sync,
  workspaces,
};

/** The translations. Importing this module registers them with react-i18next. */
export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});
