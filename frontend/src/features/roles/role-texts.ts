import type { Membership, Role } from '@packhorn/domain/kennels/membership';

export const ROLE_TEXTS: Record<Role, { title: string; subtitle: string }> = {
  member: { title: 'Member', subtitle: 'Sees the pack on every run. Comes with any role.' },
  hare: { title: 'Hare', subtitle: 'Willing to lay a trail.' },
  songmeister: { title: 'Songmeister', subtitle: 'Leads and edits songs.' },
  cashier: { title: 'Cashier', subtitle: 'Check-in, payments and products.' },
  admin: { title: 'Admin', subtitle: 'Every officer job, and roles.' },
};

export function describeMembership(membership: Membership | undefined): string {
  if (!membership) return 'Not in this kennel';
  if (membership.isBarred) return 'Barred';
  if (membership.roles.length === 0) return 'Follower';
  const titles = membership.roles.filter((role) => role !== 'member').map((role) => ROLE_TEXTS[role].title);
  return titles.join(' · ') || ROLE_TEXTS.member.title;
}
