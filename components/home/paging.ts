import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";

export type PagerProps = { pages: ReactNode[]; page: number; onPage: (page: number) => void };

/** Calls `jump` when the page changes other than by a swipe, which must be left to settle. */
export function usePageTurns(
  page: number,
  onPage: PagerProps["onPage"],
  jump: () => void,
): PagerProps["onPage"] {
  const reached = useRef(0);
  const catchUp = useEffectEvent(jump);
  useEffect(() => {
    if (reached.current !== page) catchUp();
    reached.current = page;
  }, [page]);

  return (swipedTo) => {
    reached.current = swipedTo;
    onPage(swipedTo);
  };
}
