import { createListSchema, IdParams, OkResponse } from '@keenwell/domain/api/common';
import {
  Assignment,
  Grant,
  GrantInput,
  InviteCodeInput,
  LinkedCaregiver,
  PublicProfile,
  SharedSenior,
} from '@keenwell/domain/api/sharing';
import { type App, createOkResponse, INFORMAL_ONLY, SENIOR_ONLY, SENIOR_OR_FORMAL } from '../http/router';
import { findCodeOwner } from '../services/sharing/code-lookup';
import { dismissGrant, listLinkedCaregivers, listSharedSeniors } from '../services/sharing/link-lists';
import { endAssignment, endGrant, saveAssignment, saveGrant } from '../services/sharing/links';

export default function registerLinkRoutes(app: App) {
  app.post('/invite-codes/lookup', {
    config: SENIOR_ONLY,
    schema: {
      summary: 'Get the caregiver who owns an invite code',
      body: InviteCodeInput,
      response: { 200: PublicProfile },
    },
    handler: (request) => request.callService(findCodeOwner, request.body.inviteCode),
  });

  app.get('/caregivers', {
    config: SENIOR_ONLY,
    schema: {
      summary: 'List active assignments and grants',
      response: { 200: createListSchema(LinkedCaregiver) },
    },
    handler: (request) => request.callService(listLinkedCaregivers),
  });

  app.put('/assignments/:id', {
    config: SENIOR_ONLY,
    schema: {
      summary: 'Share everything with a formal caregiver',
      params: IdParams,
      body: InviteCodeInput,
      response: { 200: Assignment },
    },
    handler: (request) => request.callService(saveAssignment, request.params.id, request.body.inviteCode),
  });

  app.delete('/assignments/:id', {
    config: SENIOR_OR_FORMAL,
    schema: { summary: 'End an assignment', params: IdParams, response: { 200: Assignment } },
    handler: (request) => request.callService(endAssignment, request.params.id),
  });

  app.get('/grants', {
    config: INFORMAL_ONLY,
    schema: {
      summary: 'List the latest grant of each senior',
      response: { 200: createListSchema(SharedSenior) },
    },
    handler: (request) => request.callService(listSharedSeniors),
  });

  app.put('/grants/:id', {
    config: SENIOR_ONLY,
    schema: {
      summary: 'Share scopes with an informal caregiver',
      params: IdParams,
      body: GrantInput,
      response: { 200: Grant },
    },
    handler: (request) => request.callService(saveGrant, request.params.id, request.body),
  });

  app.delete('/grants/:id', {
    config: { access: ['senior', 'informal'] },
    schema: { summary: 'Revoke a grant', params: IdParams, response: { 200: Grant } },
    handler: (request) => request.callService(endGrant, request.params.id),
  });

  app.post('/grants/:id/dismiss', {
    config: INFORMAL_ONLY,
    schema: {
      summary: 'Remove a revoked grant from the list',
      params: IdParams,
      response: { 200: OkResponse },
    },
    handler: (request) => request.callService(dismissGrant, request.params.id).then(createOkResponse),
  });
}
