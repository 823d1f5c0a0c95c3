import { z } from 'zod';
import { endpoint, type Access } from './endpoint';
import { listOf, version } from './fields';

/** A PATCH body holds some of the fields, and optionally the version that the change is based on. */
export const changesTo = <Shape extends z.ZodRawShape>(fields: Shape) => z.object({ ...fields, version }).partial();

interface Resource<Path, Readers, Item, Create, Update> {
  path: Path;
  readers: Readers;
  item: Item;
  create: Create;
  update: Update;
}

/** The five routes of something that administrators set up. */
export function resourceEndpoints<
  const Path extends string,
  const Readers extends Access,
  Item extends z.ZodType,
  Create extends z.ZodType,
  Update extends z.ZodType,
>({ path, readers, item, create, update }: Resource<Path, Readers, Item, Create, Update>) {
  const one = `${path}/:id` as const;
  return {
    list: endpoint({ method: 'get', path, access: readers, reply: listOf(item) }),
    get: endpoint({ method: 'get', path: one, access: readers, reply: item }),
    create: endpoint({ method: 'post', path, access: 'admin', body: create, reply: item, status: 201 }),
    update: endpoint({ method: 'patch', path: one, access: 'admin', body: update, reply: item }),
    remove: endpoint({ method: 'delete', path: one, access: 'admin' }),
  };
}
