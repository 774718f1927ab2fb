import type { Patch } from './patch';

/** `message` is shown to the user as it is. */
export interface CommandRefusal {
  ok: false;
  message: string;
}

export type CommandResult = { ok: true; patches: Patch[] } | CommandRefusal;

export function acceptCommand(patches: Patch[]): CommandResult {
  return { ok: true, patches };
}

export function refuseCommand(message: string): CommandRefusal {
  return { ok: false, message };
}
