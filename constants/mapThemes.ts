import { colors, palette } from './tokens';

/** Every colour is an opaque "#RRGGBB". */
export interface MapTheme {
  id: string;
  name: string;
  isLight: boolean;
  background: string;
  gridDotColor: string;
  /** Also the colour of the selection ring and the drop preview. */
  rootFill: string;
  /** Fill of the root's children. Null uses the branch colour. */
  mainTopicFill: string | null;
  topicFill: string;
  topicBorder: string;
  /** Default shape of topics below the root's children. */
  topicShape: 'rounded' | 'rectangle' | 'line';
  textColor: string;
  /** Connections, their labels and placeholders. */
  mutedColor: string;
  branchColors: readonly string[];
}

export const DEFAULT_MAP_THEME: MapTheme = {
  id: 'offshoot',
  name: 'Offshoot',
  isLight: false,
  background: colors.page,
  gridDotColor: '#1E2022',
  rootFill: colors.accent,
  mainTopicFill: colors.raisedCard,
  topicFill: colors.menu,
  topicBorder: '#353536',
  topicShape: 'rounded',
  textColor: '#EDEDED',
  mutedColor: '#A3A4A5',
  branchColors: palette,
};

export const MAP_THEMES: readonly MapTheme[] = [
  DEFAULT_MAP_THEME,
  {
    id: 'ocean',
    name: 'Ocean',
    isLight: false,
    background: '#06141F',
    gridDotColor: '#16303F',
    rootFill: '#4FD8FF',
    mainTopicFill: '#102A3B',
    topicFill: '#0B1F2D',
    topicBorder: '#25455A',
    topicShape: 'rounded',
    textColor: '#E6F4FB',
    mutedColor: '#93B1C2',
    branchColors: ['#5EEAD4', '#7DB5FF', '#FFC978', '#B9A5FF', '#FF9C9C'],
  },
  {
    id: 'ember',
    name: 'Ember',
    isLight: false,
    background: '#160D0A',
    gridDotColor: '#33211A',
    rootFill: '#FF8A4C',
    mainTopicFill: null,
    topicFill: '#231612',
    topicBorder: '#4A3127',
    topicShape: 'rectangle',
    textColor: '#FBEEE6',
    mutedColor: '#BFA598',
    branchColors: ['#FFC857', '#FF8E8E', '#B8D98A', '#F5A9D0', '#8FD3D0'],
  },
  {
    id: 'aurora',
    name: 'Aurora',
    isLight: false,
    background: '#100B22',
    gridDotColor: '#282046',
    rootFill: '#C5A3FF',
    mainTopicFill: '#221A42',
    topicFill: '#1A1335',
    topicBorder: '#3C3168',
    topicShape: 'line',
    textColor: '#F0EBFF',
    mutedColor: '#ABA2CC',
    branchColors: ['#6EF3C5', '#FF8FD0', '#7CC4FF', '#FFD98A', '#D2F77B'],
  },
  {
    id: 'paper',
    name: 'Paper',
    isLight: true,
    background: '#F7F2E8',
    gridDotColor: '#DDD4C2',
    rootFill: '#2B2620',
    mainTopicFill: '#FFFDF8',
    topicFill: '#FFFDF8',
    topicBorder: '#D3C9B5',
    topicShape: 'line',
    textColor: '#2B2620',
    mutedColor: '#6A6152',
    branchColors: ['#B5432A', '#1F6F68', '#8A5A00', '#4A55A8', '#94386E'],
  },
  {
    id: 'daylight',
    name: 'Daylight',
    isLight: true,
    background: '#F4F7FB',
    gridDotColor: '#D3DBE6',
    rootFill: '#1D5BE0',
    mainTopicFill: null,
    topicFill: '#FFFFFF',
    topicBorder: '#CBD5E1',
    topicShape: 'rounded',
    textColor: '#14202E',
    mutedColor: '#566577',
    branchColors: ['#0B7A5B', '#7A3FD1', '#B84A00', '#C0266D', '#0A6F9C'],
  },
];

/** Colours for content on a fill that the theme's own colours do not contrast with. */
export const CONTRAST_COLORS = {
  onLight: { text: '#000000', danger: '#B3140A', warning: '#854D00', success: '#0B6B3C' },
  onDark: { text: '#FFFFFF', danger: '#FF6B61', warning: colors.warning, success: colors.accent },
} as const;

/** An unknown id, such as one written by another client, gives the default theme. */
export function getMapTheme(themeId: string): MapTheme {
  return MAP_THEMES.find((theme) => theme.id === themeId) ?? DEFAULT_MAP_THEME;
}
