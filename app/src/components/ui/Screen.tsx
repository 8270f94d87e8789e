import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView } from 'react-native';
import { Column, Frame, type FrameProps } from './Frame';
import { SCROLLER_PROPS } from './platform';
import { useHasPainted } from './useHasPainted';

const SCROLLING = { ...SCROLLER_PROPS, keyboardShouldPersistTaps: 'handled' } as const;

interface ScreenProps extends FrameProps {
  scrollerRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({ children, scrollerRef, ...frame }: ScreenProps) {
  return (
    <Frame {...frame}>
      {({ top, bottom }) => (
        <ScrollView {...SCROLLING} ref={scrollerRef} contentContainerStyle={{ flexGrow: 1 }}>
          {top}
          <Column className="grow gap-3 py-gutter">{children}</Column>
          {bottom}
        </ScrollView>
      )}
    </Frame>
  );
}

interface ListScreenProps<Item> extends FrameProps {
  data: readonly Item[];
  /** While this and an item stay the same, its row is not drawn again. */
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item, index: number) => string;
  header?: ReactNode;
  /** Shown in place of the rows when there are none. */
  empty?: ReactNode;
  after?: ReactNode;
}

/** Points of rows kept ready beyond the screen, for a scroll or a screen reader to move on to. */
const DRAW_DISTANCE = 250;
/** Left alone, FlashList fills the screen two rows at a time, and lays it out after each two. */
const ONE_PASS = { initialDrawBatchSize: 12 };

/** A screen whose rows may be too many to draw at once. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { data, renderItem, keyOf, header, empty, after, ...frame } = props;
  const hasPainted = useHasPainted(data.length > 0);
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <Column className="pb-2">{renderItem(item, index)}</Column>,
    [renderItem],
  );
  return (
    <Frame {...frame}>
      {({ top, bottom }) => (
        <FlashList
          {...SCROLLING}
          data={data}
          keyExtractor={keyOf}
          // A recycled row keeps its old place in the reading order.
          maxItemsInRecyclePool={0}
          maintainVisibleContentPosition={{ disabled: true }}
          drawDistance={hasPainted ? DRAW_DISTANCE : 0}
          overrideProps={ONE_PASS}
          renderItem={renderRow}
          ListHeaderComponent={
            <>
              {top}
              <Column className={header ? 'gap-3 pb-3 pt-gutter' : 'pt-gutter'}>{header}</Column>
            </>
          }
          ListFooterComponent={
            <>
              <Column className="gap-3 pb-gutter">
                {data.length === 0 && empty}
                {after}
              </Column>
              {bottom}
            </>
          }
        />
      )}
    </Frame>
  );
}
