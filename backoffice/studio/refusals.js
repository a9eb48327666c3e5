import { ContentError } from '../content/faults.js';

/** A request that the studio turns down. Its message is in French, for the speaker. */
export class Refusal extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

/** Answers `{ message }` for the speaker, with a `detail` to pass on when an editor is needed. */
export function answerError(error, request, response, next) {
  if (response.headersSent) return next(error);
  if (error instanceof Refusal) {
    return response.status(error.status).json({ message: error.message });
  }
  const status = error.status ?? (error instanceof ContentError ? 422 : 500);
  const message =
    status === 413
      ? 'C’est trop long pour une seule phrase.'
      : 'Le studio a rencontré un problème. S’il revient, montrez ce message à l’équipe de Nuku.';
  return response.status(status).json({ message, detail: error.message });
}
