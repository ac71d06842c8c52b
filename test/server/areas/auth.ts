import type {
  RegionList,
  SignupResponse,
} from '../../../src/services/api/generated/endpoints.schemas';
import type { Routes } from '../routing';
import { INITIAL_TOKENS, REFRESHED_TOKENS } from './session';

export const SIGNUP: SignupResponse = { signupId: 'signup-1' };

const REGIONS: RegionList = {
  countries: [
    { code: 'KE', name: 'Kenya', currency: 'KES', timeZones: ['Africa/Nairobi'] },
    { code: 'UY', name: 'Uruguay', currency: 'UYU', timeZones: ['America/Montevideo'] },
  ],
  currencies: [
    { code: 'KES', name: 'Kenyan Shilling' },
    { code: 'UYU', name: 'Uruguayan Peso' },
  ],
};

export class AuthArea {
  readonly routes: Routes = {
    'GET /regions': () => REGIONS,
    'POST /auth/signup': () => SIGNUP,
    'POST /auth/resend-verification': () => ({ status: 'accepted' }),
    'POST /auth/forgot-password': () => ({ status: 'accepted' }),
    'POST /auth/verify-email': () => INITIAL_TOKENS,
    'POST /auth/login': () => INITIAL_TOKENS,
    'POST /auth/reset-password': () => INITIAL_TOKENS,
    'POST /auth/accept-invitation': () => INITIAL_TOKENS,
    'POST /auth/change-password': () => REFRESHED_TOKENS,
  };
}
