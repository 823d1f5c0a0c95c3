import { licenceSubcommands } from './licence-subcommands';
import { organisationSubcommands } from './organisation-subcommands';
import { prefixSubcommands } from './prefix-subcommands';
import type { Subcommand } from './subcommand';

export const subcommands: Partial<Record<string, Subcommand>> = {
  ...organisationSubcommands,
  ...prefixSubcommands,
  ...licenceSubcommands,
};
