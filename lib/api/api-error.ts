import type { ErrorReply, Usage } from '@shared/contracts/errors';

/** A failed request, with a message that can be shown as it is. */
export class ApiError extends Error {
  /** Null when Luuri's server did not answer. */
  readonly status: number | null;
  readonly code: string;
  readonly fields?: Record<string, string>;
  readonly usedBy?: Usage[];

  constructor(status: number | null, reply: ErrorReply) {
    super(reply.message);
    this.status = status;
    this.code = reply.code;
    this.fields = reply.fields;
    this.usedBy = reply.usedBy;
  }
}

export const isUnauthorised = (error: unknown) => error instanceof ApiError && error.status === 401;
export const isNotFound = (error: unknown) => error instanceof ApiError && error.status === 404;
