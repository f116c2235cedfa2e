/** Compiles the app for Metro and Jest, and refuses build settings that must not ship. */
const HTTPS_BASE = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

function checkSettings({ API_URL = '', MAPBOX_TOKEN }, isRelease) {
  if (isRelease && !(HTTPS_BASE.test(API_URL) && URL.canParse(API_URL))) {
    throw new Error(
      'A release needs an https API_URL, such as https://api.example.com. Set it in .env.',
    );
  }
  if (MAPBOX_TOKEN && !MAPBOX_TOKEN.startsWith('pk.')) {
    throw new Error(
      'MAPBOX_TOKEN must be a public token, starting with "pk.": anyone can read it in the app.',
    );
  }
}

module.exports = api => {
  const isBundle = !api.env('test');
  if (isBundle) checkSettings(process.env, api.env('production'));

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      isBundle && [
        'transform-inline-environment-variables',
        { include: ['API_URL', 'MAPBOX_TOKEN'] },
      ],
      // zod uses this syntax, and the preset leaves it out.
      '@babel/plugin-transform-export-namespace-from',
      // Must come last.
      'react-native-worklets/plugin',
    ].filter(Boolean),
  };
};
