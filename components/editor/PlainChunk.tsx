import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Text, View, type LayoutChangeEvent } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import type { ScriptLayout } from '@/hooks/use-script-layout';
import { showIndent, type Chunk } from '@/lib/editing/document';
import { SCRIPT_TEXT, scriptTextStyle } from './script-text';

interface Props {
  chunk: Chunk<unknown>;
  layout: ScriptLayout;
}

/** A chunk that a fling may reach before it can be coloured. It is as high as its coloured rows. */
export function PlainChunk({ chunk, layout }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Text {...SCRIPT_TEXT} style={[scriptTextStyle(layout), { marginLeft: layout.gutter, color: palette.text }]}>
      {showIndent(chunk.rows.map((row) => row.text || ' ').join('\n'), layout.tabWidth)}
    </Text>
  );
}

/**
 * Only the room that a chunk takes, since iOS keeps a bitmap of any text, on the screen or off it. The text is
 * measured and taken out again within one update, so it is never drawn.
 */
export function ChunkSpace({ chunk, layout }: Props): ReactElement {
  const box = useRef<View>(null);
  const [measured, setMeasured] = useState<(Props & { width: number; height: number }) | null>(null);
  const size = measured?.chunk === chunk && measured.layout === layout ? measured : null;

  useLayoutEffect(() => {
    if (size) return;
    box.current?.measure((_left, _top, width, height) => {
      // A screen that is covered by another has no size.
      if (height > 0) setMeasured({ chunk, layout, width, height });
    });
  }, [size, chunk, layout]);

  const takeLayout = ({ nativeEvent: { layout: now } }: LayoutChangeEvent): void => {
    if (now.width === 0) return;
    if (!size) setMeasured({ chunk, layout, width: now.width, height: now.height });
    else if (Math.abs(now.width - size.width) >= 1) setMeasured(null);
  };

  return (
    <View
      ref={box}
      testID="chunk-space"
      collapsable={false}
      style={size && { height: size.height }}
      onLayout={takeLayout}
    >
      {!size && <PlainChunk chunk={chunk} layout={layout} />}
    </View>
  );
}
