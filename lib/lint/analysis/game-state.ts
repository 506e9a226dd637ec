import { BUILT_IN_NAMES } from '@/lib/godot/names';
import type { DeclaredGlobal, DeclaredMember } from '../rules/legacy';
import { NameIndex } from '@/lib/text/nearest';

/** The declared globals, arranged for look-up. */
export class GameState {
  readonly globals: ReadonlyMap<string, ReadonlyMap<string, DeclaredMember>>;
  private readonly owners = new Map<string, string[]>();
  private readonly indexes = new Map<string, NameIndex>();

  constructor(declared: readonly DeclaredGlobal[]) {
    this.globals = new Map(
      declared.map(({ autoloadName, members }) => [
        autoloadName,
        new Map(members.map((member) => [member.name, member])),
      ]),
    );
    for (const { autoloadName, members } of declared) {
      for (const { name } of members) this.owners.set(name, [...this.ownersOf(name), autoloadName]);
    }
  }

  ownersOf(member: string): readonly string[] {
    return this.owners.get(member) ?? [];
  }

  nearestGlobal(name: string): string[] {
    return this.nearest('.globals', name, () => this.globals.keys());
  }

  nearestMember(global: string, name: string): string[] {
    return this.nearest(global, name, () => this.globals.get(global)?.keys() ?? []);
  }

  nearestBareName(name: string): string[] {
    const builtIn = (): string[] =>
      [...BUILT_IN_NAMES].filter((each) => each.length > 3 && !/^[A-Z][a-z]+[A-Z]|^[A-Z]\w*Server/.test(each));
    const declared = this.nearest('.declared', name, () => [...this.owners.keys(), ...this.globals.keys()]);
    return declared.length > 0 ? declared : this.nearest('.built-in', name, builtIn);
  }

  private nearest(scope: string, name: string, names: () => Iterable<string>): string[] {
    if (!this.indexes.has(scope)) this.indexes.set(scope, new NameIndex(names()));
    return this.indexes.get(scope)!.nearest(name);
  }
}
