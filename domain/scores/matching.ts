import type {Profile} from '../access/records';

type Identity = Pick<Profile, 'transporterId' | 'email'>;

/** What a scorecard may call a person, in upper case. The security rules allow the same two. */
export const scoreIdsOf = ({transporterId, email}: Identity): string[] =>
  [transporterId ?? [], email.toUpperCase()].flat();

export const memberIdsByScoreId = (profiles: readonly Profile[]): Map<string, string> =>
  new Map(
    profiles.flatMap(profile =>
      scoreIdsOf(profile).map(scoreId => [scoreId, profile.memberId] as const),
    ),
  );
