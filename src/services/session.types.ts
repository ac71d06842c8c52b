export type { Permission, SessionResponse as Session } from './api/generated/endpoints.schemas';
