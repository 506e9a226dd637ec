import { lazily } from '@/lib/collections';
import { engineMemberNames, isEngineMemberName } from '@/lib/godot/engine';
import { hasWord, wordsStartingWith } from '@/lib/godot/notation';
import { ADDON_SINGLETON, isAddedProperty } from './built-ins';
import type { DeclaredGlobal, Game } from './game';
import { inSnakeCase, toMember } from './layers';
import { Scope } from './scope';
import { Sources, type Global } from './sources';
import { VARIANT, type Member, type Type } from './type';
import { reachOf } from './usage';

const MAX_LENGTH_GAP = 2;

/** Every name that dialogue can use, from the Game State form and the game's scripts. Nothing is worked out until asked for. */
export class Names {
  private readonly sources: () => Sources;
  private readonly scopes = new Map<string, Scope>();

  constructor(
    readonly declared: readonly DeclaredGlobal[],
    readonly game?: Game,
  ) {
    this.sources = lazily(() => new Sources(declared, game));
  }

  /** With no globals and no game, there is nothing to hold a name against. */
  get isEmpty(): boolean {
    return this.sources().isEmpty;
  }

  /** The autoloads: the game's, then those that only the form has. */
  get globals(): ReadonlyMap<string, Global> {
    return this.sources().globals;
  }

  /** Whether a `using` line may name it. */
  isAutoload(name: string): boolean {
    return name === ADDON_SINGLETON || this.globals.has(name);
  }

  /**
   * The names as a file with these `using` lines sees them. `paths` are those of the files through which play can enter it: where
   * all their starts are known, only those scenes and objects count. The same names give the same object.
   */
  scope(usings: readonly string[], paths: readonly string[] = []): Scope {
    const reaches = paths.flatMap((path) => reachOf(this.game, path) ?? []);
    const held = reaches.every(({ known }) => known) ? reaches : [];
    const key = `${usings.join(' ')}\n${held.map(({ path }) => path).join('\n')}`;
    if (!this.scopes.has(key))
      this.scopes.set(
        key,
        new Scope(
          this.sources(),
          usings,
          held.map(({ known }) => known!),
        ),
      );
    return this.scopes.get(key)!;
  }

  /** Whether the game's scripts, scenes or resources hold the word, as a name or in quotes. */
  isSpeltInGame(word: string): boolean {
    const usage = this.game?.usage;
    return usage !== undefined && (hasWord(usage.words, word) || hasWord(usage.quotedWords, word));
  }

  /** Whether no value at all can have this member, since neither the game, the form nor the engine has the word. */
  standsNowhere(name: string): boolean {
    if (!this.game?.usage || this.isSpeltInGame(name)) return false;
    const isInForm = this.declared.some(({ members }) => members.some((member) => member.name === name));
    const hasCSharp = this.game.classes.some(({ isCSharp }) => isCSharp);
    return (
      !isInForm && !isAddedProperty(name) && ![name, hasCSharp ? inSnakeCase(name) : name].some(isEngineMemberName)
    );
  }

  /** Members of any type that a misspelt name may be, for a value with no known type. The game's own come first. */
  membersLike(name: string): Member[] {
    const { game } = this.sources();
    const isAlike = (other: string): boolean =>
      Math.abs(other.length - name.length) <= MAX_LENGTH_GAP &&
      (other[0] === name[0] || other.endsWith(name.slice(-2)));
    const declared = this.everyMember().filter(isAlike).flatMap(this.anyClass().find);
    const inGame = wordsStartingWith(`${game.usage?.quotedWords} ${game.usage?.words}`, name[0]).filter(isAlike);
    const untyped =
      (origin: Member['origin']) =>
      (each: string): Member[] =>
        (['property', 'method'] as const).map((kind) =>
          toMember({ kind, name: each, type: '', isVariadic: true }, origin, () => VARIANT),
        );
    return [
      ...declared,
      ...engineMemberNames(name[0]).filter(isAlike).flatMap(untyped('engine')),
      ...inGame.flatMap(untyped('script')),
    ];
  }

  private readonly anyClass = lazily(() => this.sources().types.layerOfAny(this.sources().game.classes));

  private readonly everyMember = lazily(() => [
    ...new Set(this.sources().game.classes.flatMap(({ members }) => members.map(({ name }) => name))),
  ]);

  /** `int`, `Array[String]`, `Node2D` or a class of the game's. `Variant` when it is not known. */
  type(written: string): Type {
    return this.sources().typeOf(written);
  }
}
