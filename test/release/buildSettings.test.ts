/** Which values of API_URL and MAPBOX_TOKEN a debug build and a release accept. */
import { afterEach, expect, test, vi } from 'vitest';
import babelConfig from '../../babel.config.js';

const SERVER = 'https://api.nearlands.test';

function building(mode, apiUrl, token) {
  vi.stubEnv('API_URL', apiUrl);
  vi.stubEnv('MAPBOX_TOKEN', token);
  return () => babelConfig({ env: name => name === mode });
}

afterEach(() => vi.unstubAllEnvs());

test.each([SERVER, `${SERVER}/`, `${SERVER}:8443/v1`])('a release takes %s', apiUrl => {
  expect(building('production', apiUrl)).not.toThrow();
});

test.each([
  undefined,
  '',
  'http://api.nearlands.test',
  'api.nearlands.test',
  'https://',
  `${SERVER}:port`,
  `${SERVER}/?key=1`,
  'https://user:secret@api.nearlands.test',
])('a release refuses %s', apiUrl => {
  expect(building('production', apiUrl)).toThrow('A release needs an https API_URL');
});

test.each([undefined, '', 'http://localhost:8000'])('a debug build takes %s', apiUrl => {
  expect(building('development', apiUrl, 'pk.public')).not.toThrow();
});

test.each(['development', 'production'])('a secret Mapbox token never enters a %s build', mode => {
  expect(building(mode, SERVER, 'sk.secret')).toThrow('MAPBOX_TOKEN must be a public token');
});
