export type Gradient = readonly [start: string, end: string];

const LIGHT_ACCENT_GRADIENT: Gradient = ['#29863c', '#1e6b2c'];

/** PDFs always use these colors. */
export const LIGHT_COLORS = {
  pageBackground: '#f8f9fa',
  surface: '#ffffff',
  surfaceVariant: '#e9ecef',
  outline: '#dee2e6',
  onSurface: '#212529',
  onSurfaceVariant: '#495057',
  onSurfaceMuted: '#5f676f',
  accent: '#237533',
  accentContainer: '#ebfbee',
  accentOutline: '#8ce99a',
  accentGradient: LIGHT_ACCENT_GRADIENT,
  onAccent: '#ffffff',
  warning: '#9a5b00',
  warningContainer: '#fff4e0',
  warningOutline: '#e8a33d',
  info: '#1864ab',
  infoContainer: '#e7f5ff',
  draft: '#6741d9',
  draftContainer: '#f3f0ff',
  danger: '#c92a2a',
  dangerContainer: '#fff5f5',
  connector: '#adb5bd',
  onAvatar: '#ffffff',
  scrim: '#000000',
  shadow: '#2125291f',
};

export type ColorTokens = typeof LIGHT_COLORS;
export type ColorName = Exclude<keyof ColorTokens, 'accentGradient'>;

export const DARK_COLORS: ColorTokens = {
  pageBackground: '#0f1117',
  surface: '#1a1d27',
  surfaceVariant: '#252836',
  outline: '#2d3142',
  onSurface: '#f1f3f5',
  onSurfaceVariant: '#ced4da',
  onSurfaceMuted: '#9aa1a9',
  accent: '#40c057',
  accentContainer: '#0d2b14',
  accentOutline: '#2b8a3e',
  accentGradient: ['#40c057', '#2f9e44'],
  onAccent: '#0f1117',
  warning: '#ffc078',
  warningContainer: '#2e2210',
  warningOutline: '#b9791f',
  info: '#74c0fc',
  infoContainer: '#10263a',
  draft: '#b197fc',
  draftContainer: '#221a3d',
  danger: '#ff6b6b',
  dangerContainer: '#2d1515',
  connector: '#4a5065',
  onAvatar: '#ffffff',
  scrim: '#000000',
  shadow: '#00000066',
};

export const AVATAR_GRADIENTS: readonly [Gradient, ...Gradient[]] = [
  ['#7950f2', '#5f3dc4'],
  ['#1971c2', '#1864ab'],
  ['#0b8094', '#0b7285'],
  ['#27813a', '#1e6b2c'],
  ['#cf440e', '#b3380a'],
  ['#d6336c', '#a61e4d'],
];
