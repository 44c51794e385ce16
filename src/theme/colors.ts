/** Colours that are the same in both themes, mostly because they sit on photographs. */
const fixedColors = {
  photoBorder: '#ffffff',
  onPhoto: '#ffffff',
  photoScrim: 'rgba(12, 15, 14, 0.62)',
  photoControl: 'rgba(255, 255, 255, 0.16)',
  cameraBackground: '#0c0f0e',
  backdrop: 'rgba(8, 12, 10, 0.5)',
  userPosition: '#2f7bf5',
  reward: '#f2b632',
  transparent: 'transparent',
};

export const lightColors = {
  ...fixedColors,
  background: '#eef2f0',
  surface: '#ffffff',
  surfaceMuted: '#e4eae7',
  text: '#18211d',
  textSecondary: '#5b6660',
  border: '#dde4e0',
  borderStrong: '#8b9690',
  skeleton: '#d3dcd7',
  primary: '#087f57',
  onPrimary: '#ffffff',
  primaryText: '#0a6f4d',
  primarySoft: '#e3f3ea',
  rewardText: '#855200',
  rewardSoft: '#fdf0d2',
  danger: '#b3261e',
  onDanger: '#ffffff',
  dangerSoft: '#fdecea',
  inverse: '#18211d',
  onInverse: '#ffffff',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#121618',
  surface: '#1c2225',
  surfaceMuted: '#272f33',
  text: '#eef1f0',
  textSecondary: '#a3aca8',
  border: '#2f383c',
  borderStrong: '#6c7773',
  skeleton: '#333d41',
  primary: '#3ecf97',
  onPrimary: '#06251a',
  primaryText: '#5fd9a8',
  primarySoft: '#163528',
  rewardText: '#f5c55e',
  rewardSoft: '#3a2d0e',
  danger: '#ff9a90',
  onDanger: '#3d1b18',
  dangerSoft: '#3d1b18',
  inverse: '#eef1f0',
  onInverse: '#121618',
};

export const avatarColors = [
  { background: '#d6eddf', text: '#0a6444' },
  { background: '#fbe3bd', text: '#7a4b00' },
  { background: '#d9e6fb', text: '#1f4a8f' },
  { background: '#f6d9df', text: '#8f2540' },
  { background: '#e4dcf6', text: '#53368f' },
] as const;

export const medalColors = {
  highlight: '#fbd668',
  shade: '#e8a11b',
  ring: '#c98a12',
  face: '#fff5d6',
  icon: '#855200',
};

export const confettiColors = ['#f2b632', '#3ecf97', '#7aa8f5', '#f08a6c'];
