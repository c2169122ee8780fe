import type { Office } from './schemas';

export interface Point {
  lat: number;
  lng: number;
}

export interface ListedOffice extends Office {
  distanceKm?: number;
}

const EARTH_RADIUS_KM = 6371;

const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** In a straight line, by the haversine formula. */
function distanceKm(from: Point, to: Point): number {
  const chord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chord));
}

/** Nearest first, or in Spanish alphabetical order (Ñ after N) when the customer's place is unknown. */
export function orderOffices(
  offices: readonly Office[],
  from?: Point,
): ListedOffice[] {
  if (!from) {
    const { compare } = new Intl.Collator('es');
    return [...offices].sort((a, b) => compare(a.name, b.name));
  }
  return offices
    .map(office => ({ ...office, distanceKm: distanceKm(from, office) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
}
