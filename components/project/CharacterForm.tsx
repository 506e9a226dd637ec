import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { CAST_COLOURS, measures } from '@/design-tokens';
import { Labelled, TextField } from '@/components/ui/fields';
import { FormDialog } from '@/components/ui/FormDialog';
import { layout } from '@/components/ui/Screen';
import { Swatch } from '@/components/ui/Swatch';
import { Tappable } from '@/components/ui/Tappable';
import { themedStyles } from '@/hooks/use-palette';
import type { Character } from '@/lib/model/records';
import { checkCharacterName } from '@/lib/model/validation';
import { currentProject, useProject } from '@/store/project-store';
import { nextColour, writeCharacter } from '@/store/state-actions';
import type { StepHistory } from '@/store/step-history';
import { saveRenaming } from './rename-flow';

const COLOURS = Object.entries(CAST_COLOURS);

interface Props {
  character?: Character;
  history: StepHistory;
  onClose: () => void;
}

export function CharacterForm({ character, history, onClose }: Props): ReactElement {
  const styles = useStyles();
  const characters = useProject((state) => state.characters);
  const others = characters.filter(({ id }) => id !== character?.id).map(({ name }) => name);
  const form = useForm({
    defaultValues: {
      name: character?.name ?? '',
      colorHex: character?.colorHex ?? nextColour(characters.length),
      note: character?.note ?? '',
    },
  });
  const { field: colour } = useController({ control: form.control, name: 'colorHex' });
  return (
    <FormDialog
      title={character ? 'Edit character' : 'New character'}
      submitLabel="Save"
      form={form}
      onSubmit={({ name, colorHex, note }) =>
        saveRenaming(
          writeCharacter({ id: character?.id, name: name.trim(), colorHex, note: note.trim() }),
          character && { kind: 'character', from: character.name, to: name.trim() },
          history,
        )
      }
      onClose={onClose}
    >
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="name"
            label="Name"
            check={(name) => checkCharacterName(name, others, currentProject().addonVersion)}
            autoFocus
            autoCapitalize="words"
            onSubmitEditing={submit}
          />
          <Labelled label="Colour">
            <View role="radiogroup" aria-label="Colour" style={layout.wrap}>
              {COLOURS.map(([name, hex]) => (
                <Tappable
                  key={name}
                  role="radio"
                  label={name}
                  aria-checked={hex === colour.value}
                  style={[styles.colour, hex === colour.value && styles.chosen]}
                  onPress={() => colour.onChange(hex)}
                >
                  <Swatch colour={hex} />
                </Tappable>
              ))}
            </View>
          </Labelled>
          <TextField control={form.control} name="note" label="Note" multiline autoCapitalize="sentences" autoCorrect />
        </>
      )}
    </FormDialog>
  );
}

const useStyles = themedStyles((palette) => ({
  colour: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    borderWidth: measures.rule,
    borderColor: palette.rule,
    borderRadius: measures.radius,
  },
  chosen: { borderWidth: measures.stripe, borderColor: palette.accent, backgroundColor: palette.accentWash },
}));
