/** The https rule, checked against the URL standard as Node implements it. */
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hostOf, isHttps } from '../../src/rules/links';

test.each([
  ['https://www.nps.gov/yell/', 'www.nps.gov'],
  ['HTTPS://WWW.NPS.GOV', 'www.nps.gov'],
  [' https://nps.gov/maps/Trail map.pdf\n', 'nps.gov'],
  ['https://nps.gov:8443?from=a@b.example', 'nps.gov'],
  ['https://nps.gov@other.example/', 'other.example'],
  ['https://nps.gov:pass@word@other.example', 'other.example'],
  ['https://other.example\\@nps.gov', 'other.example'],
  ['https://other.example#@nps.gov', 'other.example'],
  ['https://[2001:db8::1]:8443/', '[2001:db8::1]'],
])('%j is https and leads to %s', (url, host) => {
  expect(isHttps(url)).toBe(true);
  expect(hostOf(url)).toBe(host);
  expect(new URL(url).hostname).toBe(host);
});

test.each([
  undefined,
  '',
  'https://',
  'https:///path',
  'https://user@',
  'https://nps .gov',
  'https://nps.gov:port',
  'https:nps.gov',
  'httpsx://nps.gov',
  'http://nps.gov/?next=https://nps.gov',
  'www.nps.gov',
  '//nps.gov',
  'javascript:alert(1)\nhttps://nps.gov',
  'intent://nps.gov#Intent;scheme=https;end',
  'tel:+13073447381',
  'about:blank',
])('%j is not https', url => {
  expect(isHttps(url)).toBe(false);
});

test('an address without a host has none', () => {
  expect(hostOf('tel:+13073447381')).toBe('');
  expect(hostOf('http://Parks.example/a')).toBe('parks.example');
});

test('agrees with the URL standard', () => {
  const urls = fc.webUrl({
    authoritySettings: { withUserInfo: true, withPort: true },
    withQueryParameters: true,
    withFragments: true,
  });
  fc.assert(
    fc.property(urls, url => {
      const { protocol, hostname } = new URL(url);
      expect([isHttps(url), hostOf(url)]).toEqual([protocol === 'https:', hostname]);
    }),
    { seed: 1, numRuns: 300 },
  );
});
