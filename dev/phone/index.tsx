// The entry of debug builds. It uses the API on the computer that serves the bundle.
import { AppRegistry, NativeModules } from 'react-native';

import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createNativeServices } from '../../src/services/native/createNativeServices';

const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
const services = createNativeServices(
  process.env.DROPLINE_API_URL ?? `http://${metroHost}:${process.env.API_PORT ?? 8000}`,
);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
