/**
 * Pairs each entry of `existing` with at most one of `proposals`, and the reverse. `predicates`
 * go from strict to loose, so a loose match never takes a proposal that has an exact match.
 */
export function pairProposals<Existing, Proposal>(
  existing: Existing[],
  proposals: Proposal[],
  predicates: ((entry: Existing, proposal: Proposal) => boolean)[],
): { pairs: Map<Existing, Proposal>; unpairedProposals: Proposal[] } {
  const pairs = new Map<Existing, Proposal>();
  let unpairedProposals = proposals;
  for (const isMatch of predicates) {
    for (const entry of existing) {
      if (pairs.has(entry)) continue;
      const match = unpairedProposals.find((proposal) => isMatch(entry, proposal));
      if (match === undefined) continue;
      pairs.set(entry, match);
      unpairedProposals = unpairedProposals.filter((proposal) => proposal !== match);
    }
  }
  return { pairs, unpairedProposals };
}
