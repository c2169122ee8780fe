import { fold } from '@electricity-bill/domain/core/text';
import type { Office } from '@electricity-bill/domain/offices/schemas';

const FULL_DAY = 'Lunes a viernes, 8:30 a 17:00';
const MORNINGS = 'Lunes a viernes, 8:30 a 14:00';
const WITH_SATURDAY = 'Lunes a viernes, 9:00 a 18:00; sábado, 9:00 a 13:00';

type Place = [
  town: string,
  street: string,
  lat: number,
  lng: number,
  hours: string,
];

/** Real towns, from north to south, with invented addresses. */
const PLACES: Place[] = [
  ['Arica', 'Los Chañares 215', -18.4783, -70.3126, MORNINGS],
  ['Antofagasta', 'Avenida del Salitre 1840', -23.6509, -70.3975, FULL_DAY],
  ['La Serena', 'Las Añañucas 472', -29.9027, -71.2519, MORNINGS],
  ['Valparaíso', 'Subida El Faro 96', -33.0472, -71.6127, FULL_DAY],
  ['Ñuñoa', 'Los Peumos 2350, local 4', -33.4569, -70.5979, WITH_SATURDAY],
  ['Maipú', 'Avenida Los Quillayes 1105', -33.5106, -70.7573, WITH_SATURDAY],
  ['Concepción', 'Los Boldos 638', -36.827, -73.0503, FULL_DAY],
  ['Temuco', 'Las Araucarias 921', -38.7359, -72.5904, FULL_DAY],
  ['Osorno', 'Los Ulmos 1044', -40.5739, -73.1335, MORNINGS],
  ['Puerto Varas', 'Los Arrayanes 187', -41.3195, -72.9854, MORNINGS],
  ['Coyhaique', 'Las Lengas 356', -45.5712, -72.0685, MORNINGS],
  ['Punta Arenas', 'Los Calafates 780', -53.1626, -70.9081, FULL_DAY],
];

export const DEMO_OFFICES: Office[] = PLACES.map(
  ([town, street, lat, lng, hours], index) => ({
    id: fold(town).replaceAll(' ', '-'),
    name: `Oficina ${town}`,
    address: `${street}, ${town}`,
    lat,
    lng,
    hours,
    phone: `600 000 ${1001 + index}`,
  }),
);
