import { api } from '@/infrastructure/api/api';
import type {
  SessionTokens,
  SignInChallenge,
  SignInCodeRequest,
  SignInRequest,
} from '@/infrastructure/api/generated/schema';
import { getDeviceId } from '@/infrastructure/device/device-id';
import { getAppLanguage, getDeviceTimeZone } from '@/infrastructure/i18n/i18n';
import { startSession } from '@/infrastructure/session/session.thunks';
import type { AppThunk } from '@/infrastructure/store/store.types';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestSignInCode: build.mutation<SignInChallenge, Omit<SignInCodeRequest, 'language'>>({
      query: (body) => ({ url: '/auth/code', method: 'POST', body: { ...body, language: getAppLanguage() } }),
    }),
    verifySignInCode: build.mutation<SessionTokens, SignInRequest>({
      query: (body) => ({ url: '/auth/verify', method: 'POST', body }),
    }),
  }),
});

export const { useRequestSignInCodeMutation } = authApi;

export function signIn(credentials: Omit<SignInRequest, 'device' | 'language' | 'timeZone'>): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const request: SignInRequest = {
      ...credentials,
      device: { ...device.description, deviceId: await getDeviceId(device.storage) },
      language: getAppLanguage(),
      timeZone: getDeviceTimeZone(),
    };
    // Untracked, so that the tokens never enter the store.
    const tokens = await dispatch(authApi.endpoints.verifySignInCode.initiate(request, { track: false })).unwrap();
    await dispatch(startSession(tokens));
  };
}
