export * from './accounts';
export * from './addresses';
export * from './api';
export * from './deliveries';
export * from './factories';
export * from './fixtures';
