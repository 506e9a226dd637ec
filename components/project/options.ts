export const VERSION_OPTIONS = [
  { label: 'Version 4', value: 4 },
  { label: 'Version 3', value: 3 },
] as const;

export const LANGUAGE_OPTIONS = [
  { label: 'GDScript', value: 'gdscript' },
  { label: 'C#', value: 'csharp' },
] as const;

export const KIND_OPTIONS = [
  { label: 'Property', value: 'property' },
  { label: 'Method', value: 'method' },
  { label: 'Signal', value: 'signal' },
] as const;
