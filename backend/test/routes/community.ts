import { randomUUID } from 'node:crypto';

export default async function createCommunityCases({ informal, listUsersWithRole }) {
  const caregivers = listUsersWithRole('formal', 'informal');
  const post = { kind: 'experience', title: 'A good day', body: 'We baked.', mediaUrls: [] };
  const { id: postId } = await informal.put(`/posts/${randomUUID()}`, post);
  const comment = { postId, body: 'Lovely' };
  const commentPath = `/comments/${(await informal.put(`/comments/${randomUUID()}`, comment)).id}`;
  const path = `/posts/${postId}`;
  return {
    'GET /posts': { path: '/posts?kind=experience', allowed: caregivers },
    'GET /posts/{id}': { path, allowed: caregivers },
    'PUT /posts/{id}': { path, body: post, allowed: ['informal'] },
    'DELETE /posts/{id}': { path, allowed: ['informal'] },
    'POST /posts/{id}/report': { path: `${path}/report`, allowed: caregivers },
    'POST /posts/{id}/moderate': { path: `${path}/moderate`, body: { hidden: true }, allowed: ['moderator'] },
    'GET /moderation/posts': { path: '/moderation/posts?state=pending', allowed: ['moderator'] },
    'GET /posts/{id}/comments': { path: `${path}/comments`, allowed: caregivers },
    'PUT /comments/{id}': { path: commentPath, body: comment, allowed: ['informal'] },
    'DELETE /comments/{id}': { path: commentPath, allowed: ['informal', 'moderator'] },
    'PUT /media/{id}': { path: `/media/${randomUUID()}`, body: { isMedia: false }, allowed: caregivers },
    'GET /media/{id}': 'public',
  };
}
