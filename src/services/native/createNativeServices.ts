import NetInfo from '@react-native-community/netinfo';

import { serverBillingService } from '../billing.service';
import { pollInbox } from '../inboxPoller';
import type { Services } from '../ServicesProvider';
import { nativeClipboard } from './clipboard';
import { nativeDocumentPicker } from './documentPicker';
import { nativeHaptics } from './haptics';
import { nativeImagePicker } from './imagePicker';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { NativeMapView } from './NativeMapView';
import { NotifeePushService } from './NotifeePushService';
import { nativeSharing } from './sharing';
import { keychainTokenStorage } from './tokenStorage';

export function createNativeServices(apiBaseUrl: string): Services {
  // NetInfo would otherwise poll a Google address. The API client probes our own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''),
    tokenStorage: keychainTokenStorage,
    imagePicker: nativeImagePicker,
    documentPicker: nativeDocumentPicker,
    sharing: nativeSharing,
    clipboard: nativeClipboard,
    haptics: nativeHaptics,
    push: new NotifeePushService(pollInbox),
    billing: serverBillingService,
    MapView: NativeMapView,
    DateTimePicker: NativeDateTimePicker,
  };
}
