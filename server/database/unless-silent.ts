import { databaseDown } from '../http/refusals';
import { within } from '../within';
import { databasePatienceMs } from './database';

/** For a request's first query, which is the one to find a database that has stopped answering. */
export const unlessSilent = <Result>(query: PromiseLike<Result>) =>
  within(databasePatienceMs, query, () => Promise.reject(databaseDown()));
