const CATEGORY_ICONS = {
  all: 'apps',
  crops: 'leaf',
  livestock: 'sheep',
  finance: 'wallet',
  other: 'chatbubbles',
};
const FILTER_ICONS = { all: 'list', unanswered: 'help-circle', mine: 'person' };

/** A null category stands for all of them. */
export const describeCategory = (t, value) => ({
  value,
  icon: CATEGORY_ICONS[value ?? 'all'],
  label: t(`forum.category.${value ?? 'all'}`),
});

export const describeFilter = (t, value) => ({
  value,
  icon: FILTER_ICONS[value],
  label: t(`forum.filter.${value}`),
});

export const describeRole = (t, role) =>
  role === 'advisor'
    ? { tone: 'success', icon: 'ribbon', label: t('forum.advisor') }
    : { icon: 'leaf', label: t('forum.producer') };
