// A tone is a key of the theme's `tones`; an icon is a Feather name.

export const TYPE_APPEARANCE = {
  story: { icon: 'bookmark', tone: 'amber' },
  task: { icon: 'check-square', tone: 'blue' },
  issue: { icon: 'alert-circle', tone: 'red' },
};

export const STATUS_APPEARANCE = {
  todo: { icon: 'circle', tone: 'neutral' },
  open: { icon: 'circle', tone: 'neutral' },
  in_progress: { icon: 'play-circle', tone: 'blue' },
  done: { icon: 'check-circle', tone: 'green' },
  fixed: { icon: 'check-circle', tone: 'green' },
  closed: { icon: 'archive', tone: 'green' },
};

/** Most severe first. */
export const SEVERITY_APPEARANCE = {
  critical: { icon: 'chevrons-up', tone: 'red' },
  high: { icon: 'chevron-up', tone: 'amber' },
  medium: { icon: 'minus', tone: 'blue' },
  low: { icon: 'chevron-down', tone: 'neutral' },
};
