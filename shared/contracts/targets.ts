import { z } from 'zod';
import { named } from './fields';

export const targetType = z.enum(['member', 'group', 'menu', 'message']);
export type TargetType = z.infer<typeof targetType>;

export interface Target {
  type: TargetType;
  id: string;
}

export const namedTarget = named.extend({ type: targetType });
export type NamedTarget = z.infer<typeof namedTarget>;
