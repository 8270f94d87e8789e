import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { Column, Frame, type FrameProps } from './Frame';
import { SCROLLER_PROPS } from './platform';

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
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item, index: number) => string;
  header?: ReactNode;
  /** Shown in place of the rows when there are none. */
  empty?: ReactNode;
  after?: ReactNode;
}

/** A screen whose rows may be too many to draw at once. */
export function ListScreen<Item>(props: ListScreenProps<Item>) {
  const { data, renderItem, keyOf, header, empty, after, ...frame } = props;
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
          renderItem={({ item, index }) => (
            <Column className="pb-2">{renderItem(item, index)}</Column>
          )}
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
