import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { CheckRow } from '@/components/ui/CheckRow';
import { layout } from '@/components/ui/Screen';
import { Type } from '@/components/ui/Type';
import type { Condition } from '@/lib/play';
import type { PlaySession } from '@/store/play-store';

export function TruthPicker({ session, condition }: { session: PlaySession; condition: Condition }): ReactElement {
  const isRemembered = useStore(session.store, ({ remembered }) => remembered.has(condition.wording));
  const [isTicked, setTicked] = useState(false);
  const remember = isRemembered || isTicked;
  return (
    <>
      <Type kind="script">{`Condition: ${condition.text}`}</Type>
      <View style={layout.row}>
        <Button label="True" style={layout.fill} onPress={() => session.decide(condition, true, remember)} />
        <Button label="False" style={layout.fill} onPress={() => session.decide(condition, false, remember)} />
      </View>
      <CheckRow
        label="Remember choice"
        isChecked={remember}
        onChange={(isChecked) => (isRemembered ? session.forget(condition.wording) : setTicked(isChecked))}
      />
    </>
  );
}
