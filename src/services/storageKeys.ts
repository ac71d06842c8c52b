/** Also the signed-in flag: the iOS Keychain outlives an uninstall, and this value does not. */
export const STORED_SESSION_KEY = 'dropline.session';

export const OFFLINE_CACHE_KEY = 'dropline.queryCache';
