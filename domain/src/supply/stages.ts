/** A fault's progress, in order. */
export const STAGES = [
  'possible',
  'confirmed',
  'crewAssigned',
  'crewOnSite',
] as const;
export type Stage = (typeof STAGES)[number];
