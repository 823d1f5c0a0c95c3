interface Places {
  placeIds: string[];
  leftIds: string[];
}

/** An administrator's new order. Whoever has left for now stays behind the member whom they followed. */
export function withMembers({ placeIds, leftIds }: Places, memberIds: string[]): Places {
  const stillLeft = leftIds.filter((id) => !memberIds.includes(id));
  const order = [...memberIds];
  let position = 0;
  for (const id of placeIds) {
    if (stillLeft.includes(id)) order.splice(position, 0, id);
    if (order.includes(id)) position = order.indexOf(id) + 1;
  }
  return { placeIds: order, leftIds: stillLeft };
}

/** Leaving keeps the member's place for when they join again. A first join goes last. */
export function withMembership({ placeIds, leftIds }: Places, memberId: string, joined: boolean): Places {
  if (!placeIds.includes(memberId)) return { placeIds: joined ? [...placeIds, memberId] : placeIds, leftIds };
  return { placeIds, leftIds: joined ? leftIds.filter((id) => id !== memberId) : [...new Set([...leftIds, memberId])] };
}
