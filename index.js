/** The phone's entry point: builds the real services and hands them to App. */
// Must load before uuid.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { createPhoneServices } from './src/services/native/phoneServices';

const services = createPhoneServices({
  apiUrl: process.env.API_URL,
  mapboxToken: process.env.MAPBOX_TOKEN,
});

function Nearlands() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Nearlands);
