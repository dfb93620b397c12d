import { createListSchema, IdParams, OkResponse } from '@keenwell/domain/api/common';
import { InviteCodeInput, ReceivedInvitation, SentInvitation } from '@keenwell/domain/api/sharing';
import { type App, CAREGIVER_ONLY, createOkResponse, SENIOR_ONLY } from '../http/router';
import { declineInvitation, inviteSenior, listInvitations } from '../services/sharing/invitations';

export default function registerInvitationRoutes(app: App) {
  app.get('/invitations', {
    config: SENIOR_ONLY,
    schema: { summary: 'List pending invitations', response: { 200: createListSchema(ReceivedInvitation) } },
    handler: (request) => request.callService(listInvitations),
  });

  app.put('/invitations/:id', {
    config: CAREGIVER_ONLY,
    schema: {
      summary: 'Invite a senior to share',
      params: IdParams,
      body: InviteCodeInput,
      response: { 200: SentInvitation },
    },
    handler: (request) => request.callService(inviteSenior, request.params.id, request.body.inviteCode),
  });

  app.delete('/invitations/:id', {
    config: SENIOR_ONLY,
    schema: { summary: 'Decline an invitation', params: IdParams, response: { 200: OkResponse } },
    handler: (request) => request.callService(declineInvitation, request.params.id).then(createOkResponse),
  });
}
