import { withCSharpName } from './runs';

/* What the addon's own nodes do, in as few words as can be followed. It serves whether or not the game's copy was read. */

const ACTIONABLE = `extends Node
var dialogue_resource
var dialogue_cue
func action():
	DialogueManager.show_dialogue_balloon(dialogue_resource, dialogue_cue, [{ actionable = self }, owner])`;

const STATE_CONTEXT = `extends Node
var alias
var target
func _enter_tree():
	DialogueManager.register_state_context(alias, target)`;

const ADDON_NODE = /dialogue_manager\/.*\/dialogue_?(?:(actionable)_?[23]d|state_?context)\.(?:gd|cs)$/i;

/** GDScript that stands in for the addon's script at this path, if it is one that starts dialogue or adds names to it. */
export function standInFor(path: string): string | undefined {
  const match = ADDON_NODE.exec(path);
  const text = match ? (match[1] ? ACTIONABLE : STATE_CONTEXT) : undefined;
  if (!path.endsWith('.cs')) return text;
  return text?.replace(/\b(?:dialogue_resource|dialogue_cue|alias|target)\b/g, (name) => withCSharpName(name)[1]);
}
