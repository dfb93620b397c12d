import { IdParams } from '@keenwell/domain/api/common';
import { Media, MediaLinkQuery } from '@keenwell/domain/api/community';
import { UnauthorizedError } from '../errors';
import { type App, CAREGIVER_ONLY, PUBLIC } from '../http/router';
import { resolveMediaLink } from '../services/media/links';
import { uploadMedia } from '../services/media/upload';

export default function registerMediaRoutes(app: App) {
  app.get('/media/:id', {
    config: PUBLIC,
    schema: {
      summary: 'Get a photo or video by its signed link; supports Range',
      params: IdParams,
      querystring: MediaLinkQuery,
    },
    async handler(request, reply) {
      const fileName = await resolveMediaLink(app.context, request.params.id, request.query);
      // `no-cache` makes a browser revalidate, so that the media of a hidden post disappears at once.
      reply.headers({ 'cache-control': 'private, no-cache', 'cross-origin-resource-policy': 'cross-origin' });
      return reply.sendFile(fileName, app.context.gateways.mediaStore.directory, { cacheControl: false });
    },
  });

  // An encapsulated scope, so that only this route receives its body as an unparsed stream.
  void app.register((scope: App, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _body, parsed) => parsed(null));
    scope.put('/media/:id', {
      config: CAREGIVER_ONLY,
      schema: {
        summary: 'Upload a photo or video as the raw request body',
        params: IdParams,
        response: { 200: Media },
      },
      async handler({ user, params, raw, headers }) {
        if (!user) throw new UnauthorizedError();
        try {
          return await uploadMedia(app.context, user, {
            id: params.id,
            body: raw,
            declaredByteCount: Number(headers['content-length'] ?? 0),
          });
        } finally {
          // Discards the unread part of the body. Most clients read the response only after sending all of it.
          raw.resume();
        }
      },
    });
    done();
  });
}
