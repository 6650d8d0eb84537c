import type { SearchHit } from '@docketwell/domain';
import { singleWordsOf, type Term } from './terms';
import { placedWordsOf, type PlacedWord } from './words';

type Span = SearchHit['matches'][number];

const LEAD_IN = 50;
const LENGTH = 180;

function spansOf(placed: PlacedWord[], terms: Term[]): Span[] {
  const spans: Span[] = [];
  placed.forEach(({ start }, at) => {
    for (const { words, open } of terms) {
      const last = placed[at + words.length - 1];
      const fits = (word: string, step: number): boolean | undefined =>
        open && step === words.length - 1 ? last?.word.startsWith(word) : placed[at + step]?.word === word;
      if (!last || !words.every(fits)) continue;

      const previous = spans.at(-1);
      if (previous && start < previous[1]) previous[1] = Math.max(previous[1], last.end);
      else spans.push([start, last.end]);
    }
  });
  return spans;
}

/** A line or two around the first match, cut between words. */
export function excerptOf(written: string, terms: Term[]): Pick<SearchHit, 'excerpt' | 'matches'> {
  const text = written.replace(/\s+/g, ' ').trim();
  const placed = placedWordsOf(text);
  const whole = spansOf(placed, terms);
  // A phrase that runs on to the next page is here only in part.
  const spans = whole.length > 0 ? whole : spansOf(placed, singleWordsOf(terms));

  const [firstStart, firstEnd] = spans[0] ?? [0, 0];
  const earliest = text.length > LENGTH ? firstStart - LEAD_IN : 0;
  const from = earliest > 0 ? (placed.find(({ start }) => start >= earliest)?.start ?? 0) : 0;
  const latest = Math.max(from + LENGTH, firstEnd);
  const to = latest < text.length ? (placed.findLast(({ end }) => end <= latest)?.end ?? from) : text.length;

  const opening = from > 0 ? '…' : '';
  const shift = opening.length - from;
  return {
    excerpt: opening + text.slice(from, to) + (to < text.length ? '…' : ''),
    matches: spans.filter(([start]) => start < to).map(([start, end]) => [start + shift, Math.min(end, to) + shift]),
  };
}
