import type { Member } from '../contracts/members';

export const canBeRung = ({ state, licensed, mobileNumber }: Member) =>
  state === 'available' && licensed && mobileNumber !== null;
