import type {
  CredentialRequest,
  DeletionRequest,
  NameRequest,
  PasswordChangeRequest,
} from '@wimpel/domain/accounts/profileSchemas';
import { useAppContext } from '@/contexts/AppContext';
import * as profileApi from '@/services/api/profileApi';

interface ProfileActions {
  renameUser: (request: NameRequest) => Promise<void>;
  setCredential: (request: CredentialRequest) => Promise<void>;
  changePassword: (request: PasswordChangeRequest) => Promise<void>;
  deleteAccount: (request: DeletionRequest) => Promise<void>;
}

/** All of these need a connection. */
export function useProfileActions(): ProfileActions {
  const { client } = useAppContext();
  const { api, session, tokenStore } = client;

  return {
    async renameUser(request) {
      await profileApi.renameUser(api, request);
      await session.refreshAccount();
    },
    async setCredential(request) {
      await profileApi.setCredential(api, request);
      await session.refreshAccount();
    },
    changePassword: (request) => tokenStore.replaceTokens(() => profileApi.changePassword(api, request)),
    async deleteAccount(request) {
      // Nobody may ever sign in on this device again, so its queued sales go first.
      await client.uploadQueues();
      await profileApi.deleteAccount(api, request);
      await session.end({ wasRevoked: false });
    },
  };
}
