import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

// Babel inlines the variable when the bundle is built.
const services = createNativeServices(process.env.DROPLINE_API_URL);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
