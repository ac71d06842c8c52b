import { Linking } from 'react-native';

import { showToast } from './toast';

export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showToast('This phone couldn’t open the link.', 'danger'));
}

export function callPhone(phone: string): void {
  Linking.openURL(`tel:${phone.replace(/[^\d+]/g, '')}`).catch(() =>
    showToast(`This device can’t make calls. The number is ${phone}.`, 'danger'),
  );
}
