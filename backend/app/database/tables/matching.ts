import type { Message } from '@keenwell/domain/api/chat';
import type { OwnListing } from '@keenwell/domain/api/matching';
import type { Instant } from '@keenwell/domain/calendar';
import type { ListingStatus } from '@keenwell/domain/enums';
import type { Generated } from 'kysely';

export interface MatchingTables {
  listings: Omit<OwnListing, 'status'> & { status: Generated<ListingStatus>; createdAt: Instant };
  threads: {
    id: Generated<string>;
    listingId: string;
    ownerId: string;
    contactId: string;
    messageCount: Generated<number>;
    updatedAt: Instant;
  };
  messages: Message;
  threadReads: { userId: string; threadId: string; sequence: number };
}
