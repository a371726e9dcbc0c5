import { idParams } from '@companion/core/api/common';
import { MAX_COVER_BYTES, MAX_COVER_MEGABYTES } from '@companion/core/api/editing';
import { eq, sql } from 'drizzle-orm';
import parseRange from 'range-parser';
import { z } from 'zod';
import type { Api } from './api';
import { notFound } from './errors';
import { redrawImage } from './images';
import { mediaUrl, storeImage } from './media';
import type { Services } from './services';
import { media } from './tables';

const tags = ['Media'];

export function mediaRoutes(api: Api, { db }: Services): void {
  api.addContentTypeParser(
    /^(image\/|application\/octet-stream)/,
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  api.post(
    '/media',
    {
      config: { access: 'editor' },
      bodyLimit: MAX_COVER_BYTES,
      schema: {
        tags,
        summary: `Upload a cover: the body is the image itself, of up to ${MAX_COVER_MEGABYTES} MB`,
        body: z.instanceof(Buffer),
        response: { 201: z.object({ url: z.string() }) },
      },
    },
    async ({ body }, reply) => {
      const id = await storeImage(db, body, (image) => api.offload(redrawImage, image));
      return reply.status(201).send({ url: mediaUrl(id) });
    },
  );

  api.get(
    '/media/:id',
    {
      // Image and video elements send no token. The random id, told only to members, is the key.
      config: { access: 'public' },
      compress: false,
      schema: { tags, summary: 'A cover or a video, whole or by `Range`', params: idParams },
    },
    async ({ params, headers }, reply) => {
      const wanted = eq(media.id, params.id);
      const [file] = await db
        .select({ type: media.contentType, size: sql<number>`length(${media.content})` })
        .from(media)
        .where(wanted);
      if (!file) throw notFound();

      // Several ranges, or an impossible one, get the whole file, as RFC 9110 allows.
      const ranges = parseRange(file.size, headers.range ?? '');
      const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
      const { start, end } = range ?? { start: 0, end: file.size - 1 };
      const slice = sql`substr(${media.content}, ${start + 1}::int, ${end - start + 1}::int)`;
      const [part] = await db
        .select({ bytes: slice.mapWith(media.content) })
        .from(media)
        .where(wanted);
      if (range) reply.status(206).header('content-range', `bytes ${start}-${end}/${file.size}`);
      return reply
        .type(file.type)
        .headers({
          'accept-ranges': 'bytes',
          'cache-control': 'private, max-age=31536000, immutable',
        })
        .send(part?.bytes);
    },
  );
}
