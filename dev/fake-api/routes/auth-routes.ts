import { randomInt, randomUUID } from 'node:crypto';
import type {
  CodeSent,
  Profile,
  RequestCodeRequest,
  SignIn,
  UpdateProfileRequest,
  VerifyCodeRequest,
} from '@/src/lib/api/generated-endpoints';
import { FakeApiError, type FakeState, type RouteContext, type Routes } from '../fake-api-types';

/** Creates the user if `email` is new, applies `values` to the profile and opens a session. */
export function createFakeSession(
  state: FakeState,
  email: string,
  values: Partial<Profile> = {},
): SignIn {
  const profile: Profile = {
    userId: randomUUID(),
    email,
    displayName: '',
    targetExamIds: [],
    language: 'en',
    isEditor: false,
    freeMocksUsed: 0,
    freeMockLimit: 5,
    freeLiveUsed: 0,
    freeLiveLimit: 3,
    entitlement: { active: false, plan: null, expiresAt: null },
    createdAt: new Date().toISOString(),
    ...[...state.profiles.values()].find((existing) => existing.email === email),
    ...values,
  };
  const token = randomUUID();
  state.profiles.set(profile.userId, profile);
  state.userIdsByToken.set(token, profile.userId);
  return { token, userId: profile.userId, firstSignIn: profile.targetExamIds.length === 0 };
}

export const authRoutes: Routes = {
  'POST /auth/code': ({ state, body }: RouteContext<RequestCodeRequest>): CodeSent => {
    state.codesByEmail.set(body.email, String(randomInt(100_000, 1_000_000)));
    return { expiresInSeconds: 600 };
  },

  'POST /auth/verify': ({ state, body }: RouteContext<VerifyCodeRequest>): SignIn => {
    if (state.codesByEmail.get(body.email) !== body.code) {
      throw new FakeApiError(400, 'invalid_code');
    }
    state.codesByEmail.delete(body.email);
    return createFakeSession(state, body.email);
  },

  'GET /profile': ({ getProfile }): Profile => getProfile(),

  'PUT /profile': ({ getProfile, body }: RouteContext<UpdateProfileRequest>): Profile =>
    Object.assign(getProfile(), body),
};
