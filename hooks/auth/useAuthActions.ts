import type { ForgotRequest, LoginRequest, RegisterRequest, ResetRequest } from '@wimpel/domain/accounts/authSchemas';
import { useAppContext } from '@/contexts/AppContext';
import * as authApi from '@/services/api/authApi';

interface AuthActions {
  signIn: (request: LoginRequest) => Promise<void>;
  registerClub: (request: RegisterRequest) => Promise<void>;
  requestResetCode: (request: ForgotRequest) => Promise<void>;
  /** Also signs in with the new password. */
  resetPassword: (request: ResetRequest) => Promise<void>;
}

export function useAuthActions(): AuthActions {
  const { api, session } = useAppContext().client;
  const signIn = async (request: LoginRequest): Promise<void> => session.start(await authApi.signIn(api, request));

  return {
    signIn,
    registerClub: async (request) => session.start(await authApi.registerClub(api, request)),
    requestResetCode: (request) => authApi.requestResetCode(api, request),
    async resetPassword(request) {
      await authApi.resetPassword(api, request);
      await signIn({ email: request.email, password: request.password });
    },
  };
}
