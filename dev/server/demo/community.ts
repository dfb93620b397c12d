import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { Context } from '@keenwell/backend/app/context';
import { setModerator } from '@keenwell/backend/app/services/accounts/administration';
import { saveComment } from '@keenwell/backend/app/services/community/comments';
import { savePost } from '@keenwell/backend/app/services/community/posts';
import { saveListing } from '@keenwell/backend/app/services/matching/listings';
import { sendMessage } from '@keenwell/backend/app/services/matching/messages';
import { contactOwner } from '@keenwell/backend/app/services/matching/threads';
import { uploadMedia } from '@keenwell/backend/app/services/media/upload';
import { addDays } from '@keenwell/domain/calendar';
import type { PostKind } from '@keenwell/domain/enums';
import { callService, createDemoUser, DEMO_LOGINS, type DemoUser } from './accounts';

const TUTORIAL_VIDEO = new URL('./media/breathing.webm', import.meta.url);
const CENTRAL_LONDON = { lat: 51.51, lng: -0.12 };

export async function seedCommunity(context: Context, family: DemoUser): Promise<void> {
  const neighbor = await createDemoUser(context, 'informal', DEMO_LOGINS.neighbour, {
    displayName: 'Rosa Bell',
  });
  const moderator = await createDemoUser(context, 'formal', DEMO_LOGINS.moderator, {
    displayName: 'Maya Okafor',
    org: 'Riverside Home Care',
  });
  await setModerator(context, DEMO_LOGINS.moderator, true);

  const publishPost = (
    author: DemoUser,
    kind: PostKind,
    title: string,
    body: string,
    mediaUrls: string[] = [],
  ) => callService(context, author, savePost, randomUUID(), { kind, title, body, mediaUrls });
  await publishPost(
    moderator,
    'guideline',
    'Looking after yourself',
    'Caring is easier when you rest too. Plan one afternoon a week that is yours, and ask for help before you need it.',
  );
  await publishPost(
    moderator,
    'guideline',
    'Talking about memory worries',
    'Choose a calm moment, and ask rather than tell. Say what you have noticed without keeping score, and offer to come along to the doctor.',
  );
  const video = await uploadMedia(context, moderator, {
    id: randomUUID(),
    body: createReadStream(TUTORIAL_VIDEO),
    declaredByteCount: 0,
  });
  await publishPost(
    moderator,
    'tutorial',
    'A calming breath, together',
    'Sit side by side. Breathe in while the circle grows, and out while it shrinks. Repeat it five times.',
    [video.url],
  );
  const experience = await publishPost(
    neighbor,
    'experience',
    'The photo album got Dad talking',
    'We went through one old album after lunch. He named everyone in it, and then wanted to go for a walk.',
  );
  await callService(context, family, saveComment, randomUUID(), {
    postId: experience.id,
    body: 'Thank you. I will try this on Sunday.',
  });

  const from = context.getNow().slice(0, 10);
  const offer = { kind: 'offer', from, to: addDays(from, 60), ...CENTRAL_LONDON } as const;
  await callService(context, neighbor, saveListing, randomUUID(), {
    ...offer,
    taskType: 'companionship',
    note: 'Happy to sit and chat on weekday afternoons.',
  });
  const listing = await callService(context, neighbor, saveListing, randomUUID(), {
    ...offer,
    taskType: 'shopping',
    note: 'I drive to the supermarket every Friday.',
  });
  const { threadId } = await callService(context, family, contactOwner, listing.id);
  await callService(context, family, sendMessage, {
    id: randomUUID(),
    threadId,
    body: 'Could you pick up a few things for my mother this week?',
  });
  await callService(context, neighbor, sendMessage, {
    id: randomUUID(),
    threadId,
    body: 'Of course. Send me the list by Thursday.',
  });
}
