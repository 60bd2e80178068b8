export const colors = {
  action: '#0B5CDD',
  actionSoft: '#EAF1FE',
  title: '#384684',
  text: '#272727',
  caption: '#535353',
  placeholder: '#6E6E6E',
  success: '#377F3A',
  successSoft: '#F1F9F1',
  danger: '#E30000',
  dangerSoft: '#FFF7F7',
  pending: '#BB4C02',
  pendingSoft: '#FFF3E0',
  amber: '#F5A623',
  white: '#FFFFFF',
  surface: '#FAFAFA',
  background: '#F5F5F5',
  divider: '#E6E6E6',
  border: '#8E8E8E',
  onGradient: 'rgba(0, 0, 0, 0.2)',
  scrim: 'rgba(20, 26, 56, 0.55)',
};

export const gradients = { heading: ['#475EFC', '#1079A2'], decoration: ['#7284FD', '#93D9F4'] };

/** Each tone is a text colour, a ground on which that text is legible, and a side stripe. */
export const tones = {
  info: { color: colors.action, ground: colors.actionSoft, stripe: colors.action },
  success: { color: colors.success, ground: colors.successSoft, stripe: colors.success },
  pending: { color: colors.pending, ground: colors.pendingSoft, stripe: colors.amber },
  danger: { color: colors.danger, ground: colors.dangerSoft, stripe: colors.danger },
  neutral: { color: colors.caption, ground: '#EEEEEE', stripe: colors.border },
};
