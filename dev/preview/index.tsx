import { AppRegistry } from 'react-native';

import { App } from '../../App';
import { name as appName } from '../../app.json';
import { serverBillingService } from '../../src/services/billing.service';
import type { Services } from '../../src/services/ServicesProvider';
import { createFakeServices } from '../fakes/createFakeServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import {
  browserClipboard,
  browserDocumentPicker,
  browserImagePicker,
  browserSharing,
  browserTokenStorage,
} from './browserServices';
import { LeafletMapView } from './LeafletMapView';

const apiBaseUrl = document.querySelector<HTMLMetaElement>('meta[name=api-base-url]')!.content;

const services: Services = {
  ...createFakeServices(apiBaseUrl),
  tokenStorage: browserTokenStorage,
  imagePicker: browserImagePicker,
  documentPicker: browserDocumentPicker,
  sharing: browserSharing,
  clipboard: browserClipboard,
  billing: serverBillingService,
  MapView: LeafletMapView,
  DateTimePicker: BrowserDateTimePicker,
};

AppRegistry.registerComponent(appName, () => App);
AppRegistry.runApplication(appName, {
  rootTag: document.getElementById('root'),
  initialProps: { services },
});
