import type { Instant } from '@keenwell/domain/calendar';
import type { PostKind } from '@keenwell/domain/enums';
import type { Generated } from 'kysely';

export interface CommunityTables {
  posts: {
    id: string;
    authorId: string | null;
    kind: PostKind;
    title: string;
    body: string;
    hidden: Generated<boolean>;
    needsReview: Generated<boolean>;
    reportCount: Generated<number>;
    createdAt: Instant;
  };
  postReports: { postId: string; reporterId: string };
  comments: { id: string; postId: string; authorId: string | null; body: string; createdAt: Instant };
  media: {
    id: string;
    ownerId: string | null;
    postId: string | null;
    sortIndex: Generated<number>;
    contentType: string;
    fileName: string;
    createdAt: Instant;
  };
}
