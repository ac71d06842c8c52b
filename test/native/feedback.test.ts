import Clipboard from '@react-native-clipboard/clipboard';
import { trigger } from 'react-native-haptic-feedback';

import { nativeClipboard } from '../../src/services/native/clipboard';
import { nativeHaptics } from '../../src/services/native/haptics';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('copies text to the system clipboard', () => {
  nativeClipboard.copyText('dl_test_key');

  expect(Clipboard.setString).toHaveBeenCalledWith('dl_test_key');
});

test('plays a light impact', () => {
  nativeHaptics.triggerLightImpact();

  expect(trigger).toHaveBeenCalledWith('impactLight');
});
