import { View } from 'react-native';
import { cn } from '@/components/ui';
import type { MapProps } from './map-frame';
import { StreetMap } from './StreetMap';

/** Hidden from screen readers: all that it shows is also said in words. */
export function WalkMap(props: MapProps) {
  return (
    <View
      aria-hidden
      testID="walk-map"
      // A finger on the small map scrolls the screen.
      style={{ pointerEvents: props.isFull ? 'auto' : 'none' }}
      className={cn(
        'min-h-48 overflow-hidden rounded-lg border-card border-divider bg-mapLand',
        props.isFull && 'grow',
      )}
    >
      <StreetMap {...props} />
    </View>
  );
}
