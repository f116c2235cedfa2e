/** Places and origins for the store's tests. */
import { activitiesOf, makePlace } from '../../support/places';
import { MOAB } from '../../support/simulatedDevice';

export const DENVER = { kind: 'entered', label: 'Denver, CO', lat: 39.739, lng: -104.99 } as const;

export const milesNorth = (miles: number) => ({ lat: MOAB.lat + miles / 69.09, lng: MOAB.lng });

export const PLACES = [
  makePlace({ id: 'south', ...milesNorth(-2), activities: activitiesOf('hiking') }),
  makePlace({ id: 'north', ...milesNorth(3), activities: activitiesOf('hiking', 'camping') }),
  makePlace({ id: 'far', ...milesNorth(40), activities: activitiesOf('camping') }),
  makePlace({ id: 'denver', lat: DENVER.lat, lng: DENVER.lng }),
];

export const placesInALine = (count: number, overrides = {}) =>
  Array.from({ length: count }, (_, index) =>
    makePlace({ id: `p${index}`, ...milesNorth(index / 50), ...overrides }),
  );
