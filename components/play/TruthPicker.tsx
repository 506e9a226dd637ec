import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Type } from '@/components/ui/Type';
import type { Condition } from '@/lib/play';
import type { PlaySession } from '@/store/play-store';

export function TruthPicker({ session, condition }: { session: PlaySession; condition: Condition }): ReactElement {
  const [remember, setRemember] = useState(false);
  return (
    <>
      <Type kind="script">{`Condition: ${condition.text}`}</Type>
      <View style={layout.row}>
        <Button label="True" style={layout.fill} onPress={() => session.decide(condition, true, remember)} />
        <Button label="False" style={layout.fill} onPress={() => session.decide(condition, false, remember)} />
      </View>
      <Tappable
        role="checkbox"
        label="Remember choice"
        aria-checked={remember}
        style={[layout.row, { justifyContent: 'flex-start' }]}
        onPress={() => setRemember(!remember)}
      >
        <Icon name={remember ? 'check-box' : 'check-box-outline-blank'} tone={remember ? 'accent' : 'muted'} />
        <Type kind="small">Remember choice</Type>
      </Tappable>
    </>
  );
}
