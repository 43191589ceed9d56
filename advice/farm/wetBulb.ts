/** Stull 2011, doi:10.1175/JAMC-D-11-0143.1. Humidity is in per cent. */
export function wetBulbC(tempC: number, humidity: number): number {
  const estimate =
    tempC * Math.atan(0.151977 * Math.sqrt(humidity + 8.313659)) +
    Math.atan(tempC + humidity) -
    Math.atan(humidity - 1.676331) +
    0.00391838 * humidity ** 1.5 * Math.atan(0.023101 * humidity) -
    4.686035;
  return Math.min(estimate, tempC);
}
