import {
  acceptInvitationEndpoint,
  cancelInvitationEndpoint,
  changeRoleEndpoint,
  getPublicMapEndpoint,
  inviteMemberEndpoint,
  publishMapEndpoint,
  removeMemberEndpoint,
  resendInvitationEndpoint,
  unpublishMapEndpoint,
} from '@/src/lib/model/api/sharing';

import { createCallable, createPublicCallable } from '../shared/callable';
import type { ServerContext } from '../shared/context';
import type { FunctionsByName } from '../shared/functionTypes';
import { acceptInvitation } from './claimInvitations';
import { getPublicMap } from './getPublicMap';
import { cancelInvitation, inviteMember, resendInvitation } from './manageInvitations';
import { changeRole, removeMember } from './manageMembers';
import { publishMap, unpublishMap } from './publicLinks';

export function createSharingFunctions(context: ServerContext): FunctionsByName {
  return {
    inviteMember: createCallable(context, inviteMemberEndpoint, inviteMember),
    resendInvitation: createCallable(context, resendInvitationEndpoint, resendInvitation),
    cancelInvitation: createCallable(context, cancelInvitationEndpoint, cancelInvitation),
    acceptInvitation: createCallable(context, acceptInvitationEndpoint, acceptInvitation),
    changeRole: createCallable(context, changeRoleEndpoint, changeRole),
    removeMember: createCallable(context, removeMemberEndpoint, removeMember),
    publishMap: createCallable(context, publishMapEndpoint, publishMap),
    unpublishMap: createCallable(context, unpublishMapEndpoint, unpublishMap),
    getPublicMap: createPublicCallable(getPublicMapEndpoint, (input) => getPublicMap(context, input), {
      // A full page takes about 20 MiB while it is built, so the default concurrency of 80 would not fit.
      memory: '1GiB',
      concurrency: 20,
    }),
  };
}
