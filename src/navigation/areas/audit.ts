import { AuditLogScreen } from '../../screens/audit/AuditLogScreen';
import type { NavigationArea } from '../area.types';

export type AuditParamList = {
  AuditLog: { targetId?: string } | undefined;
};

export const auditArea: NavigationArea<AuditParamList> = {
  screens: { AuditLog: AuditLogScreen },
};
