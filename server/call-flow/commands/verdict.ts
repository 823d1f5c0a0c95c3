import type { CallRefusal } from '../events';

/** A command returns nothing when it went through. With a refusal, whatever it did to the turn is thrown away. */
export type Verdict = CallRefusal | void;
