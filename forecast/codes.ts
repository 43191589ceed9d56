/** Groups of WMO weather codes. An unknown code (NaN) is in none of them. */

const within = (code: number, first: number, last: number): boolean =>
  code >= first && code <= last;

export const isClearCode = (code: number): boolean => code === 0 || code === 1;
export const isFogCode = (code: number): boolean => code === 45 || code === 48;
export const isRainCode = (code: number): boolean => within(code, 51, 67) || within(code, 80, 82);
export const isIceCode = (code: number): boolean => within(code, 56, 57) || within(code, 66, 67);
export const isSnowCode = (code: number): boolean => within(code, 71, 77) || within(code, 85, 86);
export const isStormCode = (code: number): boolean => within(code, 95, 99);
