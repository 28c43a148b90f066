import { client } from './client';

/** @typedef {import('./api').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Team']>} */
export async function getTeam() {
  const { data } = await client.get('/team');
  return data;
}

/** @param {Schemas['InvitationRequest']} invitation Repeating an address sends it again. */
export async function sendInvitation(invitation) {
  await client.post('/team/invitations', invitation);
}

export async function cancelInvitation(invitationId) {
  await client.delete(`/team/invitations/${invitationId}`);
}

export async function removeDriver(userId) {
  await client.delete(`/team/members/${userId}`);
}

/** @returns {Promise<Schemas['ReceivedInvitation'][]>} */
export async function listReceivedInvitations() {
  const { data } = await client.get('/me/invitations');
  return data;
}

export async function acceptInvitation(invitationId) {
  await client.post(`/me/invitations/${invitationId}/accept`);
}

export async function declineInvitation(invitationId) {
  await client.post(`/me/invitations/${invitationId}/decline`);
}
