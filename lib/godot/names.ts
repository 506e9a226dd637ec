import { words } from '@/lib/text/words';

export const GDSCRIPT_KEYWORDS: ReadonlySet<string> = new Set([
  ...words('and as assert await break breakpoint class class_name const continue elif else enum extends false for'),
  ...words('func if in is match namespace not null or pass preload return self signal static super trait true var'),
  ...words('void when while yield PI TAU INF NAN _'),
]);

export const CSHARP_KEYWORDS: ReadonlySet<string> = new Set([
  ...words('abstract as base bool break byte case catch char checked class const continue decimal default delegate'),
  ...words('do double else enum event explicit extern false finally fixed float for foreach goto if implicit in int'),
  ...words('interface internal is lock long namespace new null object operator out override params private'),
  ...words('protected public readonly ref return sbyte sealed short sizeof stackalloc static string struct switch'),
  ...words('this throw true try typeof uint ulong unchecked unsafe ushort using virtual void volatile while'),
]);
