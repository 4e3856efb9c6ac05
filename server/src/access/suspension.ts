import { Refusal } from '@sunpatch/rules/refusals';

// Reading, shutting someone out, and leaving, which can mean handing a pet over first.
const OPEN_TO_SUSPENDED = [
  /^(GET|HEAD) /,
  /^POST \/sync$/,
  /^POST \/auth\//,
  /^POST \/conversations\/[^/]+\/read$/,
  /^PUT \/blocks\/[^/]+$/,
  /^DELETE \/pets\/[^/]+\/(carers|invites)\/[^/]+$/,
  /^PUT \/pets\/[^/]+\/owner$/,
  /^DELETE \/me$/,
];

export function isOpenToSuspended(method: string, path: string): boolean {
  return OPEN_TO_SUSPENDED.some((pattern) => pattern.test(`${method} ${path}`));
}

export function assertNotSuspended(member: { suspended: boolean }): void {
  if (!member.suspended) return;
  throw new Refusal(
    'suspended',
    'Moderators have suspended your account. You can still read, but nothing you write can be sent.',
  );
}
