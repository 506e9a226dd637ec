import type { Role } from '@/lib/script';

export interface Palette {
  ground: string;
  raised: string;
  rule: string;
  /** The outline of a field or key, which has to be seen as a control. */
  outline: string;
  text: string;
  muted: string;
  accent: string;
  accentWash: string;
  onAccent: string;
  error: string;
  errorWash: string;
  warning: string;
  warningWash: string;
  clean: string;
  selection: string;
  scrim: string;
  script: Record<Role, string>;
}

const dark: Palette = {
  ground: '#000000',
  raised: '#0A1620',
  rule: '#143A52',
  outline: '#2F6586',
  text: '#D6ECF7',
  muted: '#7FA8C4',
  accent: '#1CA9E0',
  accentWash: '#05202B',
  onAccent: '#000000',
  error: '#FF5A3C',
  errorWash: '#2E0F09',
  warning: '#F2B705',
  warningWash: '#261D01',
  clean: '#2BD9C4',
  selection: '#1CA9E055',
  scrim: '#000000C0',
  script: {
    text: '#D6ECF7',
    cue: '#63C259',
    jump: '#519F49',
    keyword: '#FF7085',
    function: '#57B3FF',
    mutation: '#4894D3',
    member: '#BCE1FF',
    tag: '#FFBF66',
    string: '#FFEDA1',
    number: '#A1FFE0',
    symbol: '#ABC9FF',
    speaker: '#C0DAFB',
    comment: '#7C929F',
  },
};

const light: Palette = {
  ground: '#FFFFFF',
  raised: '#F2F7FA',
  rule: '#B9D0DE',
  outline: '#6A93AB',
  text: '#0A1F2C',
  muted: '#44657B',
  accent: '#066A94',
  accentWash: '#E6F4FA',
  onAccent: '#FFFFFF',
  error: '#C0280C',
  errorWash: '#FEEEEA',
  warning: '#825E00',
  warningWash: '#FDF5D8',
  clean: '#05705F',
  selection: '#1CA9E055',
  scrim: '#0A1F2C80',
  script: {
    text: '#0A1F2C',
    cue: '#007400',
    jump: '#39763A',
    keyword: '#C4146A',
    function: '#0039E6',
    mutation: '#3D5FC7',
    member: '#0066AD',
    tag: '#A14F08',
    string: '#866000',
    number: '#00773C',
    symbol: '#00009C',
    speaker: '#051064',
    comment: '#586C78',
  },
};

export const palettes = { dark, light };

/** Android draws the word "transparent" as black text. */
export const INVISIBLE_TEXT = '#ffffff00';

export const CAST_COLOURS = {
  Cyan: '#1CA9E0',
  Teal: '#2BD9C4',
  Green: '#63C259',
  Amber: '#F2B705',
  Orange: '#FF8A3C',
  Pink: '#FF7085',
  Violet: '#A78BFA',
  Grey: '#8FA3B0',
};

/** Script text has its own face, because JetBrains Mono's ligatures redraw `=>` and `!=`. */
const typefaces = {
  regular: 'JetBrainsMono_400Regular',
  bold: 'JetBrainsMono_700Bold',
  script: 'IBMPlexMono_400Regular',
};

export const typeScale = {
  title: { fontFamily: typefaces.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: typefaces.regular, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: typefaces.regular, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: typefaces.bold, fontSize: 11, lineHeight: 15, letterSpacing: 1, textTransform: 'uppercase' },
  script: { fontFamily: typefaces.script, fontSize: 14, lineHeight: 20 },
  quote: { fontFamily: typefaces.script, fontSize: 12, lineHeight: 17 },
  tiny: { fontFamily: typefaces.script, fontSize: 11, lineHeight: 14 },
} as const;

/** The width of a character of the script face, as a share of its size. */
export const SCRIPT_ADVANCE = 0.6;

export const space = { hair: 2, tight: 4, small: 8, medium: 12, large: 16, huge: 24 };

export const measures = {
  rule: 1,
  radius: 3,
  touch: 44,
  /** How far the second tap of a double tap may land from the first. */
  tapDrift: 24,
  row: 56,
  icon: 22,
  smallIcon: 14,
  dot: 5,
  swatch: 14,
  stripe: 2,
  dialog: 420,
  content: 720,
  /** Bars above the keyboard stop growing with the system's text size here. */
  barTextScale: 1.2,
};
