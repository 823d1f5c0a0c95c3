import type { ErrorReply, Usage } from '@shared/contracts/errors';
import type { Language, Wording } from '@shared/language';
import { fieldErrors, type FieldProblems } from '@shared/validation/field-errors';

/** A request that is turned down for a reason that its sender can read. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly wording: Wording,
    readonly details: { fields?: FieldProblems; usedBy?: Usage[]; retryAfterSec?: number } = {},
  ) {
    super(wording.en);
  }

  reply(language: Language): ErrorReply {
    const { fields, usedBy } = this.details;
    return {
      code: this.code,
      message: this.wording[language],
      fields: fields && fieldErrors(fields, language),
      usedBy,
    };
  }
}
