import type { GameNode } from '../game';
import type { Thing } from './values';

/** Sorts of object, each kept once. */
export class NodeSet {
  private readonly nodes = new Map<string, GameNode>();

  add(node: GameNode): void {
    this.nodes.set(`${node.name} ${node.nodeClass} ${node.scriptPath}`, node);
  }

  addAll(nodes: readonly GameNode[]): void {
    for (const node of nodes) this.add(node);
  }

  /** What a name holds. With neither a class nor a script, it may be anything. */
  addThing(name: string, thing: Thing): void {
    this.add({ ...(thing.kind === 'object' && thing.instance.node), name });
  }

  list(): GameNode[] {
    return [...this.nodes.values()];
  }
}
