import type { ResourceName } from './resources';

/** Both start with the resource's name, which is what a `setup` event names. */
export const listKey = (name: ResourceName) => [name, 'list'] as const;
export const itemKey = (name: ResourceName, id: string) => [name, 'item', id] as const;
