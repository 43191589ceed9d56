import type { ReactNode } from "react";

export type PagerProps = { pages: ReactNode[]; page: number; onPage: (page: number) => void };
