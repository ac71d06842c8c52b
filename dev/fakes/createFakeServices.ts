import type { Services } from '../../src/services/ServicesProvider';
import {
  FakeClipboardService,
  FakeDocumentPicker,
  FakeHapticsService,
  FakeImagePicker,
  FakeSharingService,
  FakeTokenStorage,
} from './deviceFakes';
import { FakeBillingService } from './FakeBillingService';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { FakePushService } from './FakePushService';

export function createFakeServices(apiBaseUrl: string) {
  return {
    apiBaseUrl,
    tokenStorage: new FakeTokenStorage(),
    imagePicker: new FakeImagePicker(),
    documentPicker: new FakeDocumentPicker(),
    sharing: new FakeSharingService(),
    clipboard: new FakeClipboardService(),
    haptics: new FakeHapticsService(),
    push: new FakePushService(),
    billing: new FakeBillingService(),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}
