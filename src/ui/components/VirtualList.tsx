import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewHandle } from './Touchable';

/**
 * A list that mounts only the rows near its viewport. An unfocused screen can be removed from the
 * layout. Its rows then measure 0, and a bare `FlashList` would mount every one of them.
 */
export function VirtualList<Item>(props: FlashListProps<Item>): ReactNode {
  const isFocused = useIsFocused();
  const containerRef = useRef<ViewHandle>(null);
  const [isCollapsed, setIsCollapsed] = useState(false);
  useLayoutEffect(
    () => setIsCollapsed(!isFocused && containerRef.current?.getBoundingClientRect().width === 0),
    [isFocused],
  );
  return (
    <View
      ref={containerRef}
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setIsCollapsed(nativeEvent.layout.width === 0)}
    >
      <Activity mode={isCollapsed ? 'hidden' : 'visible'}>
        <FlashList {...props} />
      </Activity>
    </View>
  );
}
