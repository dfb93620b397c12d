import type { List } from '@keenwell/domain/api/common';
import type {
  GrantInput,
  LinkedCaregiver,
  PublicProfile,
  ReceivedInvitation,
  SharedSenior,
} from '@keenwell/domain/api/sharing';
import { api } from '../api';

interface CodeSubmission {
  id: string;
  inviteCode: string;
}

export const sharingApi = api.injectEndpoints({
  endpoints: (build) => ({
    lookUpCode: build.mutation<PublicProfile, string>({
      query: (inviteCode) => ({ method: 'POST', path: '/invite-codes/lookup', body: { inviteCode } }),
    }),
    getLinkedCaregivers: build.query<List<LinkedCaregiver>, void>({
      query: () => ({ path: '/caregivers' }),
      providesTags: ['Links'],
    }),
    saveAssignment: build.mutation<unknown, CodeSubmission>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/assignments/${id}`, body }),
      invalidatesTags: ['Links'],
    }),
    endAssignment: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', path: `/assignments/${id}` }),
      invalidatesTags: ['Links', 'Caseload'],
    }),
    saveGrant: build.mutation<unknown, GrantInput & { id: string }>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/grants/${id}`, body }),
      invalidatesTags: ['Links'],
    }),
    endGrant: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', path: `/grants/${id}` }),
      invalidatesTags: ['Links'],
    }),
    dismissGrant: build.mutation<unknown, string>({
      query: (id) => ({ method: 'POST', path: `/grants/${id}/dismiss` }),
      invalidatesTags: ['Links'],
    }),
    getSharedSeniors: build.query<List<SharedSenior>, void>({
      query: () => ({ path: '/grants' }),
      providesTags: ['Links'],
    }),
    getInvitations: build.query<List<ReceivedInvitation>, void>({
      query: () => ({ path: '/invitations' }),
      providesTags: ['Links'],
    }),
    inviteSenior: build.mutation<unknown, CodeSubmission>({
      query: ({ id, ...body }) => ({ method: 'PUT', path: `/invitations/${id}`, body }),
    }),
    declineInvitation: build.mutation<unknown, string>({
      query: (id) => ({ method: 'DELETE', path: `/invitations/${id}` }),
      invalidatesTags: ['Links'],
    }),
  }),
});
