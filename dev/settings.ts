import path from 'node:path';

function readPort(name: string, defaultPort: number): number {
  return Number(process.env[name] ?? defaultPort);
}

export const PROJECT_ROOT = path.join(__dirname, '..');
export const SERVER_ROOT = path.join(PROJECT_ROOT, 'server');

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://localhost:5432/dropline';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379/0';

export const PORTS = {
  API_PORT: readPort('API_PORT', 8000),
  METRO_PORT: readPort('METRO_PORT', 8081),
  PREVIEW_PORT: readPort('PREVIEW_PORT', 8082),
  SMTP_PORT: readPort('SMTP_PORT', 1025),
  RECEIVER_PORT: readPort('RECEIVER_PORT', 8001),
};

export function getLocalUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
