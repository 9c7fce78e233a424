import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import { screenPadding } from '../UI/ScreenFrame';

export interface ConversationBlock {
  key: string;
  content: ReactNode;
}

/**
 * A column of blocks that keeps the last one in view while it grows. The start of a block that is
 * taller than the viewport stays visible. Touching the column ends the tracking.
 */
export function Conversation({ blocks }: { blocks: ConversationBlock[] }) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [releasedKey, setReleasedKey] = useState<string>();
  const lastKey = blocks.at(-1)?.key;

  function revealBlock(key: string, { nativeEvent }: LayoutChangeEvent) {
    if (key !== lastKey || key === releasedKey) return;
    // The scroll view limits the offset to the end of its content.
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onTouchStart={() => setReleasedKey(lastKey)}
      contentContainerStyle={screenPadding}
    >
      {blocks.map(({ key, content }) => (
        <View
          key={key}
          onLayout={(event) => revealBlock(key, event)}
          style={blocks.length === 1 && styles.onlyBlock}
        >
          {content}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ onlyBlock: { flexGrow: 1 } });
