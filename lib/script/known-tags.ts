import { words } from '@/lib/text/words';

/** A tag that the addon or Godot's `RichTextLabel` acts on. */
export interface KnownTag {
  name: string;
  /** The addon takes its own tags out of the text, whatever follows their name. */
  isAddons: boolean;
  closes: boolean;
  /** What follows its name: nothing, `=value`, or options that may be left out. */
  takes: 'nothing' | 'number' | 'colour' | 'text' | 'options';
}

const tags = (names: string, takes: KnownTag['takes'], closes: boolean, isAddons = false): [string, KnownTag][] =>
  words(names).map((name) => [name, { name, takes, closes, isAddons }]);

/** `[if]` and the mutations are code, and are read with the line. */
export const KNOWN_TAGS: ReadonlyMap<string, KnownTag> = new Map([
  ...tags('wait next', 'number', false, true),
  ...tags('speed', 'number', true, true),
  ...tags('b i u s code center left right fill indent', 'nothing', true),
  ...tags('p url img font dropcap cell ul ol pulse wave tornado shake fade rainbow', 'options', true),
  ...tags('color bgcolor fgcolor outline_color', 'colour', true),
  ...tags('font_size outline_size', 'number', true),
  ...tags('hint lang table otf opentype_features', 'text', true),
  ...tags('br lb rb lrm rlm lre rle lro rlo pdf alm lri rli fsi pdi zwj zwnj wj shy', 'nothing', false),
  ...tags('hr', 'options', false),
  ...tags('char', 'text', false),
]);

/** What other dialogue tools and other kinds of BBCode call the same tags. */
export const FOREIGN_TAGS: ReadonlyMap<string, string> = new Map([
  ['pause', 'wait'],
  ['delay', 'wait'],
  ['size', 'font_size'],
  ['bold', 'b'],
  ['italic', 'i'],
  ['underline', 'u'],
]);
