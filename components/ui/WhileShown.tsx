import { Fragment } from "react";

/** On a phone, the navigators' `freezeOnBlur` already rests a hidden screen. */
export const WhileShown = Fragment;
