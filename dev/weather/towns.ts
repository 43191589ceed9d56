import { lowest, type NonEmpty } from "@/advice/lists";
import type { Position } from "@/forecast/forecast";
import type { Town } from "@/forecast/openMeteo/findTowns";

export type SampleTown = Required<Town> & { meanC: number };

type Row = [
  name: string,
  region: string,
  country: string,
  latitude: number,
  longitude: number,
  timezone: string,
  meanC: number,
];

const ROWS: Row[] = [
  ["Lisbon", "Lisbon", "Portugal", 38.72, -9.14, "Europe/Lisbon", 17],
  ["London", "England", "United Kingdom", 51.51, -0.13, "Europe/London", 12],
  ["London", "Ontario", "Canada", 42.98, -81.23, "America/Toronto", 7],
  ["New York", "New York", "United States", 40.71, -74.01, "America/New_York", 12],
  ["Fresno", "California", "United States", 36.75, -119.77, "America/Los_Angeles", 18],
  ["Sydney", "New South Wales", "Australia", -33.87, 151.21, "Australia/Sydney", 18],
  ["Lagos", "Lagos", "Nigeria", 6.45, 3.39, "Africa/Lagos", 27],
  ["Madrid", "Madrid", "Spain", 40.42, -3.7, "Europe/Madrid", 15],
  ["Sevilla", "Andalusia", "Spain", 37.38, -5.97, "Europe/Madrid", 19],
  ["Oaxaca", "Oaxaca", "Mexico", 17.06, -96.73, "America/Mexico_City", 21],
  ["Bogotá", "Bogotá", "Colombia", 4.61, -74.08, "America/Bogota", 14],
  ["Cusco", "Cusco", "Peru", -13.52, -71.97, "America/Lima", 11],
  ["Córdoba", "Córdoba", "Argentina", -31.41, -64.18, "America/Argentina/Cordoba", 18],
  ["Porto", "Porto", "Portugal", 41.15, -8.61, "Europe/Lisbon", 15],
  ["Porto Alegre", "Rio Grande do Sul", "Brazil", -30.03, -51.23, "America/Sao_Paulo", 20],
  ["São Paulo", "São Paulo", "Brazil", -23.55, -46.64, "America/Sao_Paulo", 20],
  ["Petrolina", "Pernambuco", "Brazil", -9.4, -40.5, "America/Recife", 27],
  ["Maputo", "Maputo", "Mozambique", -25.97, 32.58, "Africa/Maputo", 23],
  ["Paris", "Île-de-France", "France", 48.85, 2.35, "Europe/Paris", 13],
  ["Montréal", "Quebec", "Canada", 45.51, -73.59, "America/Toronto", 5],
  ["Dakar", "Dakar", "Senegal", 14.69, -17.44, "Africa/Dakar", 25],
  ["Bouaké", "Vallée du Bandama", "Ivory Coast", 7.69, -5.03, "Africa/Abidjan", 26],
  ["Delhi", "Delhi", "India", 28.65, 77.23, "Asia/Kolkata", 24],
  ["Lucknow", "Uttar Pradesh", "India", 26.84, 80.92, "Asia/Kolkata", 25],
  ["Nashik", "Maharashtra", "India", 20, 73.79, "Asia/Kolkata", 24],
  ["Shimla", "Himachal Pradesh", "India", 31.1, 77.17, "Asia/Kolkata", 13],
  ["Arusha", "Arusha", "Tanzania", -3.37, 36.68, "Africa/Dar_es_Salaam", 20],
  ["Arusha Chini", "Kilimanjaro", "Tanzania", -3.58, 37.33, "Africa/Dar_es_Salaam", 25],
  ["Dar es Salaam", "Dar es Salaam", "Tanzania", -6.82, 39.27, "Africa/Dar_es_Salaam", 26],
  ["Nairobi", "Nairobi", "Kenya", -1.28, 36.82, "Africa/Nairobi", 19],
  ["Eldoret", "Uasin Gishu", "Kenya", 0.52, 35.27, "Africa/Nairobi", 17],
  ["Kampala", "Central Region", "Uganda", 0.32, 32.58, "Africa/Kampala", 22],
  ["Jakarta", "Jakarta", "Indonesia", -6.21, 106.85, "Asia/Jakarta", 27],
  ["Bandung", "West Java", "Indonesia", -6.92, 107.61, "Asia/Jakarta", 23],
  ["Wonosobo", "Central Java", "Indonesia", -7.36, 109.9, "Asia/Jakarta", 21],
  ["Makassar", "South Sulawesi", "Indonesia", -5.15, 119.43, "Asia/Makassar", 27],
];

export const TOWNS = ROWS.map(([name, admin1, country, latitude, longitude, timezone, meanC]) => ({
  name,
  admin1,
  country,
  latitude,
  longitude,
  timezone,
  meanC,
})) as NonEmpty<SampleTown>;

export function nearestTown({ latitude, longitude }: Position): SampleTown {
  return lowest(TOWNS, (town) => Math.hypot(town.latitude - latitude, town.longitude - longitude));
}

/** A name search's reply. Like the real one, it has no `results` when nothing matches. */
export function searchReply(query: string): { results?: Town[] } {
  const plain = (text: string): string =>
    text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
  const [name = "", country = ""] = plain(query).split(/, */);
  const results = TOWNS.filter(
    (town) => plain(town.name).startsWith(name) && plain(town.country).startsWith(country),
  );
  return results.length > 0 ? { results: results.slice(0, 8) } : {};
}
