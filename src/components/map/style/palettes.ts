import type { ColorScheme } from '../../../theme';

const lightPalette = {
  land: '#e9efe9',
  urban: '#dde4dd',
  plaza: '#f3f6f2',
  park: '#d2e6d4',
  sand: '#efecdc',
  glacier: '#f6f9f8',
  water: '#cfe0e6',
  coast: '#bdd2da',
  road: '#ffffff',
  roadCasing: '#d5ded6',
  building: '#dde4dd',
  buildingOutline: '#d1dad2',
  border: '#a9b6ad',
  grid: 'rgba(70, 82, 75, 0.1)',
  label: '#5b6660',
  strongLabel: '#46524b',
  waterLabel: '#45636f',
  parkLabel: '#44684f',
};

export type MapPalette = typeof lightPalette;

const darkPalette: MapPalette = {
  land: '#16201b',
  urban: '#1c2822',
  plaza: '#1b2620',
  park: '#163d2b',
  sand: '#2a2c20',
  glacier: '#222e29',
  water: '#0f2430',
  coast: '#1b3645',
  road: '#2c3a33',
  roadCasing: '#121a16',
  building: '#1d2923',
  buildingOutline: '#233029',
  border: '#4a5a51',
  grid: 'rgba(185, 196, 188, 0.09)',
  label: '#9aa59d',
  strongLabel: '#b9c4bc',
  waterLabel: '#7498aa',
  parkLabel: '#7fae8f',
};

export const mapPalettes: Record<ColorScheme, MapPalette> = {
  light: lightPalette,
  dark: darkPalette,
};
