import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '@/design-tokens';
import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { deleteAction, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ListHeading, PlainRow } from '@/components/ui/rows';
import { layout } from '@/components/ui/Screen';
import { baseName } from '@/lib/files/paths';
import type { DeclarationKind } from '@/lib/game';
import { groupTitle, SCENE_GROUP, type GlobalWithMembers, type StateMember } from '@/lib/model/records';
import { signatureOfRead } from '@/lib/game-state/script-members';
import { signatureOf } from '@/lib/game-state/signature';
import { READ_GAME_AGAIN } from '@/lib/problems';
import { countOf, joinDetails } from '@/lib/text/words';
import { useProject } from '@/store/project-store';
import { deleteGlobal, deleteMember } from '@/store/state-actions';
import { LANGUAGE_OPTIONS } from '../options';
import type { Row } from './rows';

export interface RowActions {
  editGlobal: (global: GlobalWithMembers) => Promise<unknown>;
  editMember: (group: string, member?: StateMember) => Promise<unknown>;
  toggle: (group: string) => void;
}

type Props<Kind extends Row['kind'] = Row['kind']> = { row: Extract<Row, { kind: Kind }>; actions: RowActions };

const KIND_ICONS: Record<DeclarationKind, IconName> = {
  property: 'tag',
  method: 'functions',
  signal: 'bolt',
  constant: 'push-pin',
  enum: 'list',
  class: 'category',
};

const INSET = { paddingLeft: space.huge };

function GlobalRow({ row: { global, isMissingFromGame }, actions }: Props<'global'>): ReactElement {
  const members = countOf(global.members.length, 'member');
  const language = LANGUAGE_OPTIONS.find(({ value }) => value === global.language)!.label;
  const edit = (): Promise<unknown> => actions.editGlobal(global);
  return (
    <ListRow
      title={global.autoloadName}
      detail={joinDetails(language, members, global.shortcut && 'shortcut', isMissingFromGame && 'not in the game yet')}
      leading={<Icon name="data-object" tone="accent" />}
      onPress={edit}
      actions={[
        { label: 'Edit', icon: 'edit', run: edit },
        deleteAction(global.autoloadName, `This also deletes its ${members}.`, () => deleteGlobal(global.id)),
      ]}
    />
  );
}

function sceneDetails({ count, scripts }: Props<'scene'>['row']): (string | false)[] {
  if (scripts === undefined) return [countOf(count, 'member'), 'names that the running scene supplies'];
  const read = scripts > 0 ? `names from ${countOf(scripts, 'scene script')}` : "names from the game's scenes";
  return [read, count > 0 && `${count} added here`];
}

function FoldingRow({ row, actions }: Props<'scene' | 'autoload'>): ReactElement {
  const members = countOf(row.count, 'member');
  const group = row.kind === 'scene' ? SCENE_GROUP : row.autoload.name;
  const details =
    row.kind === 'scene'
      ? sceneDetails(row)
      : [
          members,
          row.added > 0 && `${row.added} added here`,
          row.autoload.shortcut && 'shortcut',
          row.autoload.scriptPath ? baseName(row.autoload.scriptPath) : 'no script found',
        ];
  return (
    <PlainRow
      title={groupTitle(group)}
      detail={joinDetails(...details)}
      leading={<Icon name={row.kind === 'scene' ? 'account-tree' : 'lock-outline'} tone="accent" />}
      sign={row.isOpen ? 'expand-less' : 'expand-more'}
      aria-expanded={row.isOpen}
      onPress={() => actions.toggle(group)}
    />
  );
}

function GameHeading({ row: { isOutdated } }: Pick<Props<'game'>, 'row'>): ReactElement {
  const readAt = useProject(({ game }) => game?.readAt ?? 0);
  return (
    <>
      <ListHeading title="From the game's scripts" detail={`Read ${format(readAt, 'd MMM yyyy, HH:mm')}`} />
      {isOutdated && <Notice severity="warning">{READ_GAME_AGAIN}</Notice>}
    </>
  );
}

function Buttons({ row: { group, stubId }, actions }: Props<'buttons'>): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[layout.padded, layout.wrap]}>
      <Button label="Add member" icon="add" style={layout.grow} onPress={() => actions.editMember(group)} />
      {stubId && (
        <Button
          label="Generate preview"
          style={layout.grow}
          onPress={() => navigation.navigate('Stub', { globalId: stubId })}
        />
      )}
    </View>
  );
}

function MemberRow({ row: { group, member, isInScript }, actions }: Props<'member'>): ReactElement {
  const edit = (): Promise<unknown> => actions.editMember(group, member);
  const consequence = isInScript ? "The game's script still has it." : 'Scripts that use it will get a warning.';
  return (
    <View style={INSET}>
      <ListRow
        title={signatureOf(member)}
        detail={joinDetails(member.kind, isInScript && "now in the game's script", member.doc)}
        leading={<Icon name={KIND_ICONS[member.kind]} isSmall />}
        onPress={edit}
        actions={[
          { label: 'Edit', icon: 'edit', run: edit },
          deleteAction(member.name, consequence, () => deleteMember(member.id)),
        ]}
      />
    </View>
  );
}

const ReadRow = ({ row: { member } }: Pick<Props<'read'>, 'row'>): ReactElement => (
  <View style={INSET}>
    <PlainRow
      title={signatureOfRead(member)}
      detail={joinDetails(member.kind, member.doc)}
      leading={<Icon name={KIND_ICONS[member.kind]} isSmall />}
    />
  </View>
);

export function StateRow({ row, actions }: Props): ReactElement {
  switch (row.kind) {
    case 'global':
      return <GlobalRow row={row} actions={actions} />;
    case 'scene':
    case 'autoload':
      return <FoldingRow row={row} actions={actions} />;
    case 'game':
      return <GameHeading row={row} />;
    case 'buttons':
      return <Buttons row={row} actions={actions} />;
    case 'member':
      return <MemberRow row={row} actions={actions} />;
    case 'read':
      return <ReadRow row={row} />;
  }
}
