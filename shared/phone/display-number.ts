import type { CompanyNumber } from '../contracts/numbers';

type Displayable = Pick<CompanyNumber, 'id' | 'kind' | 'externalDisplayAllowed'>;

/** The chosen number if it may still be shown, else the first business number, else any. `numbers` is oldest first. */
export function displayNumberOf<Item extends Displayable>(numbers: readonly Item[], chosenId: string | null) {
  const allowed = numbers.filter((number) => number.externalDisplayAllowed);
  return (
    allowed.find((number) => number.id === chosenId) ??
    allowed.find((number) => number.kind === 'business') ??
    allowed[0]
  );
}
