import { ThreadReference } from '@keenwell/domain/api/chat';
import { createListSchema, IdParams } from '@keenwell/domain/api/common';
import {
  ListingInput,
  ListingMatch,
  ListingSearch,
  ListingStatusInput,
  OwnListing,
} from '@keenwell/domain/api/matching';
import { type App, INFORMAL_ONLY } from '../http/router';
import { listOwnListings, saveListing, setListingStatus } from '../services/matching/listings';
import { searchListings } from '../services/matching/search';
import { contactOwner } from '../services/matching/threads';

export default function registerListingRoutes(app: App) {
  app.get('/listings', {
    config: INFORMAL_ONLY,
    schema: {
      summary: 'Search open listings, nearest first',
      querystring: ListingSearch,
      response: { 200: createListSchema(ListingMatch) },
    },
    handler: (request) => request.callService(searchListings, request.query),
  });

  app.get('/me/listings', {
    config: INFORMAL_ONLY,
    schema: { summary: 'List own listings', response: { 200: createListSchema(OwnListing) } },
    handler: (request) => request.callService(listOwnListings),
  });

  app.put('/listings/:id', {
    config: INFORMAL_ONLY,
    schema: {
      summary: 'Save an offer or a request',
      params: IdParams,
      body: ListingInput,
      response: { 200: OwnListing },
    },
    handler: (request) => request.callService(saveListing, request.params.id, request.body),
  });

  app.put('/listings/:id/status', {
    config: INFORMAL_ONLY,
    schema: {
      summary: 'Set the status of an own listing',
      params: IdParams,
      body: ListingStatusInput,
      response: { 200: OwnListing },
    },
    handler: (request) => request.callService(setListingStatus, request.params.id, request.body.status),
  });

  app.post('/listings/:id/contact', {
    config: INFORMAL_ONLY,
    schema: {
      summary: 'Open the thread with the owner of a listing',
      params: IdParams,
      response: { 200: ThreadReference },
    },
    handler: (request) => request.callService(contactOwner, request.params.id),
  });
}
