import { Fragment } from "react";

/** On a phone, `enableFreeze` in the root layout already rests a hidden screen. */
export const WhileShown = Fragment;
