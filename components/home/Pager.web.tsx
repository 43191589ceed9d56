import { type ReactNode, useRef } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { PHONE_WIDTH } from "../ui/theme";
import { type PagerProps, usePageTurns } from "./paging";

/** react-native-pager-view has no web side. */
export function Pager({ page, onPage, pages }: PagerProps): ReactNode {
  const width = Math.min(useWindowDimensions().width, PHONE_WIDTH);
  const scroller = useRef<ScrollView>(null);
  const onSwipe = usePageTurns(page, onPage, () =>
    scroller.current?.scrollTo({ x: page * width, animated: false }),
  );

  return (
    <ScrollView
      ref={scroller}
      testID="day-pager"
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset } }) =>
        onSwipe(Math.round(contentOffset.x / width))
      }
    >
      {pages.map((content, index) => (
        <View
          key={index}
          aria-hidden={index !== page}
          style={{ width, flexGrow: 1, justifyContent: "center" }}
        >
          {content}
        </View>
      ))}
    </ScrollView>
  );
}
