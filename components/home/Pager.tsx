import { type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import PagerView from "react-native-pager-view";

import { type PagerProps, usePageTurns } from "./paging";

const USUAL_HEIGHT = 220;

export function Pager({ page, onPage, pages }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  const onSwipe = usePageTurns(page, onPage, () => pager.current?.setPageWithoutAnimation(page));

  // The native pager takes no height from its pages, so they are measured.
  const [heights, setHeights] = useState<Record<number, number>>({ 0: USUAL_HEIGHT });
  const height = Math.max(...Object.values(heights));

  return (
    <PagerView
      ref={pager}
      testID="day-pager"
      style={{ height }}
      onPageSelected={({ nativeEvent }) => onSwipe(nativeEvent.position)}
      initialPage={page}
    >
      {pages.map((content, index) => (
        <View key={index} collapsable={false} aria-hidden={index !== page}>
          <View
            // Out of the flow, so that the pager's height cannot squeeze what is being measured.
            style={{
              position: "absolute",
              width: "100%",
              top: (height - (heights[index] ?? height)) / 2,
            }}
            onLayout={({ nativeEvent: { layout } }) =>
              setHeights((known) => ({ ...known, [index]: layout.height }))
            }
          >
            {content}
          </View>
        </View>
      ))}
    </PagerView>
  );
}
