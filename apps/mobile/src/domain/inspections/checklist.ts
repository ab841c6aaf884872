/** 49 CFR 396.11(a)(1), in the order of a walk-around that ends in the cab. */
export const VEHICLE_COMPONENTS = [
  'lights',
  'tires',
  'wheels',
  'coupling',
  'mirrors',
  'wipers',
  'emergency_equipment',
  'horn',
  'steering',
  'parking_brake',
  'service_brakes',
] as const;

export const TRAILER_COMPONENTS = [
  'coupling',
  'landing_gear',
  'lights',
  'tires',
  'wheels',
  'suspension',
  'service_brakes',
  'body',
] as const;

export type Component = (typeof VEHICLE_COMPONENTS | typeof TRAILER_COMPONENTS)[number];

export interface InspectedPart {
  component: Component;
  /** Null for the vehicle itself. */
  trailerNumber: string | null;
}

export const COMPONENT_LABELS: Record<Component, string> = {
  body: 'Doors, body and frame',
  coupling: 'Coupling devices',
  emergency_equipment: 'Emergency equipment',
  horn: 'Horn',
  landing_gear: 'Landing gear',
  lights: 'Lights and reflectors',
  mirrors: 'Mirrors',
  parking_brake: 'Parking brake',
  service_brakes: 'Service brakes and connections',
  steering: 'Steering',
  suspension: 'Suspension',
  tires: 'Tires',
  wheels: 'Wheels and rims',
  wipers: 'Windshield wipers',
};

export function formatPart({ component, trailerNumber }: InspectedPart): string {
  const label = COMPONENT_LABELS[component];
  return trailerNumber === null ? label : `${label} · ${formatTrailer(trailerNumber)}`;
}

/** `trailerNumber` is empty until the driver has typed it. */
export function formatTrailer(trailerNumber: string): string {
  return `Trailer ${trailerNumber}`.trim();
}
