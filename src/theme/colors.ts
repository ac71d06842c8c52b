export const colors = {
  /** For icons and graphics only: its contrast on white is below 4.5. */
  brand: '#FF4700',
  primary: '#D93A00',
  link: '#B83200',
  text: '#1A1A1A',
  textMuted: '#5F6672',
  textDisabled: '#8A919C',
  textInverse: '#FFFFFF',
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceInverse: '#1A1A1A',
  surfaceOnPrimary: 'rgba(255, 255, 255, 0.18)',
  brandWash: '#FFE3D6',
  border: '#DDE1E7',
  cardBorder: 'rgba(0, 0, 0, 0.05)',
  divider: '#EEF1F5',
  skeleton: '#E6EAF0',
  scrim: 'rgba(16, 18, 22, 0.5)',
  transparent: 'transparent',
} as const;

export const tones = {
  neutral: { foreground: '#475160', background: '#EEF1F5' },
  info: { foreground: '#1F55C4', background: '#E8F0FE' },
  violet: { foreground: '#6438B8', background: '#F1EBFD' },
  accent: { foreground: '#B83200', background: '#FFEFE8' },
  success: { foreground: '#1D6B34', background: '#E6F5EA' },
  danger: { foreground: '#B42318', background: '#FDECEA' },
  warning: { foreground: '#845400', background: '#FFF4D6' },
} as const;

export type Tone = keyof typeof tones;
