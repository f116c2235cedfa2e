/** A tour walks through states of the app and stops at each for a picture or a check. */
import type { Phone, PhoneOptions, Stack } from '../../browser/support';

export interface Tour {
  name: string;
  phone?: PhoneOptions;
  walk: (phone: Phone, stopAt: (state: string) => Promise<void>, stack: Stack) => Promise<void>;
}

/** What a Wi-Fi network answers before its user has signed in. */
export const LOGIN_PAGE = { contentType: 'text/html', body: '<h1>Sign in to continue</h1>' };
