export * from './accounts';
export * from './api';
export * from './factories';
export * from './fixtures';
