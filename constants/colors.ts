export const colors = {
  background: '#0A0F0A',
  tabBar: '#121212',
  flatCard: '#1A1A1C',
  sheet: '#1E1E1E',
  raised: '#2C2C2C',
  input: 'rgba(255, 255, 255, 0.08)',
  tile: 'rgba(255, 255, 255, 0.06)',
  track: 'rgba(255, 255, 255, 0.14)',
  border: '#2A2A2A',
  backdrop: 'rgba(0, 0, 0, 0.75)',
  shadow: 'rgba(0, 0, 0, 0.5)',
  photoBackground: '#000000',

  text: '#FFFFFF',
  textSecondary: '#B3B3B3',
  textMuted: '#999999',

  primary: '#FFB74D',
  onPrimary: '#121212',
  primaryOutline: 'rgba(255, 183, 77, 0.5)',
  highlight: '#FFA72618',
  highlightBorder: '#FFA72640',

  success: '#4CAF50',
  info: '#60A5FA',
  warning: '#FF9800',
  danger: '#F87171',
  neutralBar: '#3D3F3E',
} as const;

export const gradients = {
  screen: [colors.background, '#0D1F14'],
  footerFade: ['#0D1D1300', '#0D1D13'],
  card: ['rgba(28, 28, 30, 0.85)', 'rgba(14, 14, 16, 0.7)'],
  primaryButton: ['#FFD54F', '#FFA000'],
} as const;

export const conditionColors = {
  fresh: colors.success,
  good: colors.info,
  worn: colors.warning,
  restring: colors.danger,
} as const;

/** `hexColor` ("#RRGGBB") at the given opacity. The default is the tint behind selected items. */
export function createTint(hexColor: string, opacity = 0.12): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
