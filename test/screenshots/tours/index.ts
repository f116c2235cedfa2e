/** Every tour, and how one is walked on a phone of a given size. */
import { setTimeout } from 'node:timers/promises';
import { writePlaces } from '../../../backend/src/modules/places/writes';
import {
  openPhone,
  type Phone,
  type PhoneOptions,
  type Stack,
  startStack,
} from '../../browser/support';
import { denied, find, noFix } from './find';
import { feedback, settings } from './more';
import { detail, kept, TOUR_PLACES } from './places';
import type { Tour } from './types';

export const TOURS = [find, denied, noFix, detail, kept, feedback, settings];

export const PHONE_SIZES = {
  '390x844': { viewport: { width: 390, height: 844 }, safeArea: { top: 47, bottom: 34 } },
  '320x568': { viewport: { width: 320, height: 568 }, safeArea: { top: 20, bottom: 0 } },
};

/** Returns what the app wrote to the console on the way. */
export async function walkTour(
  tour: Tour,
  appDir: string,
  options: PhoneOptions,
  visit: (phone: Phone, state: string) => Promise<unknown>,
) {
  const stack = await startStack({ appDir });
  await publishTourPlaces(stack);
  const phone = await openPhone(stack, { ...tour.phone, ...options });
  try {
    await tour.walk(
      phone,
      async state => void (await visit(phone, `${tour.name}-${state}`)),
      stack,
    );
    return phone.consoleProblems;
  } finally {
    await phone.close();
    await stack.close();
  }
}

async function publishTourPlaces({ db, apiUrl }: Stack) {
  await writePlaces(db, TOUR_PLACES);
  const [{ lat, lng }] = TOUR_PLACES;
  const search = async () => (await fetch(`${apiUrl}/places?lat=${lat}&lng=${lng}`)).json();
  while (!(await search()).total) await setTimeout(100);
}
