import type { Point } from '@electricity-bill/domain/offices/order';

export function canDrawMap(): boolean {
  return 'WebGL2RenderingContext' in window;
}

/** A link that opens the maps app on a phone that has it, and its page elsewhere. */
export async function openDirections({ lat, lng }: Point): Promise<void> {
  window.open(
    `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
    '_blank',
    'noopener',
  );
}
