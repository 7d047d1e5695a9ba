import { RuleError } from '@wimpel/domain/common/RuleError';
import type {
  AdminJoinRequest,
  InvitationPreview,
  JoinRequest,
  RejoinRequest,
} from '@wimpel/domain/team/invitationRequests';
import type { JoinLink } from '@wimpel/domain/team/joinLink';
import { useAppContext } from '@/contexts/AppContext';
import * as joinApi from '@/services/api/joinApi';
import { adoptLinkedNodes } from '@/services/nodes/adoptLinkedNodes';

export interface ScannedInvitation extends InvitationPreview {
  code: string;
}

interface JoinActions {
  joinAsHelper: (request: JoinRequest) => Promise<void>;
  joinAsAdmin: (request: AdminJoinRequest) => Promise<void>;
  rejoinAsHelper: (request: RejoinRequest) => Promise<void>;
  addRoleByCode: (code: string) => Promise<void>;
}

/** Returns the function that sends the first request for a scanned, typed or opened link. `null` is an unreadable link. */
export function useLoadInvitation(): (link: JoinLink | null) => Promise<ScannedInvitation> {
  const { client } = useAppContext();
  return async (link) => {
    if (!link) throw new RuleError('invalidJoinCode', 'text is neither a join link nor a code');
    await adoptLinkedNodes(client, link.nodes);
    return { ...(await joinApi.fetchInvitationPreview(client.api, link.code)), code: link.code };
  };
}

/** Each action ends with the festival open. */
export function useJoinActions(festivalId: string): JoinActions {
  const { api, session } = useAppContext().client;
  return {
    joinAsHelper: async (request) => session.start(await joinApi.joinAsHelper(api, request), festivalId),
    joinAsAdmin: async (request) => session.start(await joinApi.joinAsAdmin(api, request), festivalId),
    rejoinAsHelper: async (request) => session.start(await joinApi.rejoinAsHelper(api, request), festivalId),
    async addRoleByCode(code) {
      await joinApi.addRoleByCode(api, code);
      await session.selectFestival(festivalId);
    },
  };
}
