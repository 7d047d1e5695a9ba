import { passwordConfirmationSchema } from '@wimpel/domain/accounts/profileSchemas';
import { addMembersRequestSchema, rolesRequestSchema, type TeamMember } from '@wimpel/domain/team/members';
import type { FastifyRequest } from 'fastify';
import { confirmPassword } from '../accounts/confirmPassword';
import { runFestivalWrite, type FestivalWrite } from '../changes/runFestivalWrite';
import type { ServerContext } from '../context';
import { getMember } from '../http/access';
import type { HttpApp } from '../http/createHttpApp';
import { itemParamsSchema } from '../http/paramsSchemas';
import { addFormerMembers, promoteMember, setMemberRoles, signOutMember } from './manageMembers';
import { listFormerMembers, listTeamMembers } from './memberQueries';

export function registerMemberRoutes(app: HttpApp, context: ServerContext): void {
  const config = { access: { permission: 'administer' } } as const;
  const params = itemParamsSchema;

  /** Returns the team after the edit. */
  function editTeam(request: FastifyRequest, edit: (write: FestivalWrite) => Promise<void>): Promise<TeamMember[]> {
    return runFestivalWrite(context, getMember(request), async (write) => {
      await edit(write);
      return listTeamMembers(write);
    });
  }

  app.get('/festivals/:festivalId/members', { config }, (request) => listTeamMembers(getMember(request)));

  app.get('/festivals/:festivalId/former-members', { config }, (request) => listFormerMembers(getMember(request)));

  app.post('/festivals/:festivalId/members', { config, schema: { body: addMembersRequestSchema } }, (request) =>
    editTeam(request, (write) => addFormerMembers(write, request.body.userIds)),
  );

  app.put(
    '/festivals/:festivalId/members/:id/roles',
    { config, schema: { params, body: rolesRequestSchema } },
    (request) => editTeam(request, (write) => setMemberRoles(write, request.params.id, request.body.roles)),
  );

  app.delete('/festivals/:festivalId/members/:id', { config, schema: { params } }, (request) =>
    editTeam(request, (write) => setMemberRoles(write, request.params.id, [])),
  );

  app.post('/festivals/:festivalId/members/:id/sign-out', { config, schema: { params } }, (request) =>
    editTeam(request, (write) => signOutMember(write, request.params.id)),
  );

  app.post(
    '/festivals/:festivalId/members/:id/promotion',
    { config, schema: { params, body: passwordConfirmationSchema } },
    async (request) => {
      await confirmPassword(getMember(request), request.body.password);
      return editTeam(request, (write) => promoteMember(write, request.params.id));
    },
  );
}
