import express from 'express';
import { findPhoto } from '../models/photos.js';
import { ID_PATTERN } from '../models/posting.js';

/** A post's id cannot be guessed, and only members are told it. Nothing may cache a photo. */
export const photoRoutes = express()
  .disable('x-powered-by')
  .get('/:postId', async ({ params: { postId } }, response, next) => {
    const bytes = ID_PATTERN.test(postId) && (await findPhoto(postId));
    if (!bytes) return next();
    response
      .set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' })
      .type('jpeg')
      .send(bytes);
  })
  .use((request, response) => response.sendStatus(404));
