export type Topic = 'accounts' | 'legal' | 'medical' | 'inbox';

/** Tells a signed-in app what to read again. It carries no content, so access is checked by that read alone. */
export interface Hint {
  topic: Topic;
  /** Narrows a legal hint to one case and the lists. */
  caseId?: string;
}

export interface LiveEvents {
  hint: (hint: Hint) => void;
}

export const API_PATH = '/api/v1';
export const LIVE_PATH = `${API_PATH}/live`;
