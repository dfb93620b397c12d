import { IdParams } from '@keenwell/domain/api/common';
import { Assignment, CodeEntry, CodeOwner, Grant, GrantInput } from '@keenwell/domain/api/sharing';
import { type App, forSeniors, forSeniorsAndFormal } from '../http/router';
import { findCodeOwner } from '../services/sharing/codes';
import { endAssignment, endGrant, saveAssignment, saveGrant } from '../services/sharing/links';

export default function links(app: App) {
  app.post(
    '/invite-codes/lookup',
    { schema: { summary: 'Whose code this is', body: CodeEntry, response: { 200: CodeOwner } } },
    (request) => request.run(findCodeOwner, request.body.inviteCode),
  );

  app.put(
    '/assignments/:id',
    {
      config: forSeniors,
      schema: {
        summary: 'Let a formal caregiver see everything',
        params: IdParams,
        body: CodeEntry,
        response: { 200: Assignment },
      },
    },
    (request) => request.run(saveAssignment, request.params.id, request.body.inviteCode),
  );

  app.delete(
    '/assignments/:id',
    {
      config: forSeniorsAndFormal,
      schema: { summary: 'End an assignment', params: IdParams, response: { 200: Assignment } },
    },
    (request) => request.run(endAssignment, request.params.id),
  );

  app.put(
    '/grants/:id',
    {
      config: forSeniors,
      schema: {
        summary: 'Share chosen scopes with an informal caregiver',
        params: IdParams,
        body: GrantInput,
        response: { 200: Grant },
      },
    },
    (request) => request.run(saveGrant, request.params.id, request.body),
  );

  app.delete(
    '/grants/:id',
    {
      config: { access: ['senior', 'informal'] },
      schema: { summary: 'Revoke a grant', params: IdParams, response: { 200: Grant } },
    },
    (request) => request.run(endGrant, request.params.id),
  );
}
