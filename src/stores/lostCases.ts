import { MAX_CACHED_CASES } from '@docketwell/domain';
import type { Api } from '../types/api';
import type { Workspace } from './workspace';

async function notGranted(api: Api, caseIds: string[]): Promise<Set<string>> {
  const lost = new Set(caseIds);
  const asked = [...lost];
  for (let start = 0; start < asked.length; start += MAX_CACHED_CASES) {
    const granted = await api.cases.granted(asked.slice(start, start + MAX_CACHED_CASES));
    granted.caseIds.forEach((id) => lost.delete(id));
  }
  return lost;
}

/** Drops the reads and the draft of every case that the server no longer grants. A waiting upload stays, for its owner to save. */
export async function purgeLostCases(api: Api, { cache, drafts }: Workspace): Promise<void> {
  const lost = await notGranted(api, [...(await cache.caseIds()), ...Object.keys(drafts.getState().byCase)]);
  if (lost.size === 0) return;

  const all = Object.entries(drafts.getState().byCase);
  const kept = all.filter(([caseId]) => !lost.has(caseId));
  if (kept.length < all.length) await drafts.setState({ byCase: Object.fromEntries(kept) });
  await cache.forgetCases(lost);
}
