import { databasePatienceMs } from '../database/database';
import { within } from '../within';
import { databaseDown } from './refusals';

/** For a request's first query, which is the one to find a database that has stopped answering. */
export const unlessSilent = <Result>(query: PromiseLike<Result>) =>
  within(databasePatienceMs, query, () => Promise.reject(databaseDown()));
