import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SectionList, View } from 'react-native';
import { space } from '@/design-tokens';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon, type IconName } from '@/components/ui/Icon';
import { deleteAction, ListRow } from '@/components/ui/ListRow';
import { ActionBar, layout } from '@/components/ui/Screen';
import type { GlobalWithMembers, MemberKind, StateMember } from '@/lib/model/records';
import { signatureOf } from '@/lib/model/signature';
import { countOf } from '@/lib/text/words';
import { openDialog } from '@/store/dialog-store';
import { deleteGlobal, deleteMember } from '@/store/state-actions';
import { useProject } from '@/store/project-store';
import { GlobalForm } from './GlobalForm';
import { MemberForm } from './MemberForm';
import { LANGUAGE_OPTIONS } from './options';

const KIND_ICONS: Record<MemberKind, IconName> = { property: 'tag', method: 'functions', signal: 'bolt' };

const openGlobalForm = (global?: GlobalWithMembers): Promise<unknown> =>
  openDialog((close) => <GlobalForm global={global} onClose={close} />);

const openMemberForm = (global: GlobalWithMembers, member?: StateMember): Promise<unknown> =>
  openDialog((close) => <MemberForm autoloadName={global.autoloadName} member={member} onClose={close} />);

function GlobalRow({ global }: { global: GlobalWithMembers }): ReactElement {
  const members = countOf(global.members.length, 'member');
  return (
    <ListRow
      title={global.autoloadName}
      detail={`${LANGUAGE_OPTIONS.find(({ value }) => value === global.language)!.label} · ${members}`}
      leading={<Icon name="data-object" tone="accent" />}
      onPress={() => openGlobalForm(global)}
      actions={[
        { label: 'Edit', icon: 'edit', run: () => openGlobalForm(global) },
        deleteAction(global.autoloadName, `This also deletes its ${members}.`, () => deleteGlobal(global.id)),
      ]}
    />
  );
}

function MemberRow({ global, member }: { global: GlobalWithMembers; member: StateMember }): ReactElement {
  return (
    <View style={{ paddingLeft: space.huge }}>
      <ListRow
        title={signatureOf(member)}
        detail={[member.kind, member.doc].filter(Boolean).join(' · ')}
        leading={<Icon name={KIND_ICONS[member.kind]} isSmall />}
        onPress={() => openMemberForm(global, member)}
        actions={[
          { label: 'Edit', icon: 'edit', run: () => openMemberForm(global, member) },
          deleteAction(member.name, 'Scripts that use it will get a warning.', () => deleteMember(member.id)),
        ]}
      />
    </View>
  );
}

export function GameStateTab(): ReactElement {
  const navigation = useNavigation();
  const globals = useProject((state) => state.globals);
  return (
    <View style={layout.fill}>
      {globals.length === 0 ? (
        <EmptyState
          icon="data-object"
          title="No globals yet"
          advice="Declare your game's autoloads to get completions, warnings for misspelt names, and a stub."
        />
      ) : (
        <SectionList
          sections={globals.map((global) => ({ key: global.id, global, data: global.members }))}
          stickySectionHeadersEnabled={false}
          initialNumToRender={16}
          contentContainerStyle={layout.column}
          renderSectionHeader={({ section }) => <GlobalRow global={section.global} />}
          renderItem={({ item, section }) => <MemberRow global={section.global} member={item} />}
          renderSectionFooter={({ section: { global } }) => (
            <View style={[layout.padded, layout.wrap]}>
              <Button label="Add member" icon="add" style={layout.grow} onPress={() => openMemberForm(global)} />
              <Button
                label="Generate preview"
                style={layout.grow}
                onPress={() => navigation.navigate('Stub', { globalId: global.id })}
              />
            </View>
          )}
        />
      )}
      <ActionBar>
        <Button label="Add global" icon="add" look="primary" style={layout.grow} onPress={() => openGlobalForm()} />
      </ActionBar>
    </View>
  );
}
