import { Text, TextInput } from 'react-native';

function textStore() {
  const rows = new Map();
  return {
    text: () => [...rows].join('\n'),
    getItem: async (key) => rows.get(key) ?? null,
    setItem: async (key, value) => void rows.set(key, value),
    removeItem: async (key) => void rows.delete(key),
    entries: async () => [...rows],
  };
}

const PICKED = {
  files: { name: 'Ruling.pdf', mimeType: 'application/pdf', sizeBytes: 2_097_152 },
  camera: { name: 'Photo.jpg', mimeType: 'image/jpeg', sizeBytes: 409_600 },
};

function files() {
  const kept = new Set();
  const picked = new Set();
  const shared = [];
  const fileOf = (facts) => ({
    ...facts,
    uri: `file:///${facts.name}`,
    handOver: async () => void shared.push(facts.name),
    keepAs: async (id) => void kept.add(id),
    release: () => picked.delete(facts.name),
  });

  return {
    kept,
    picked,
    shared,
    sources: Object.keys(PICKED),
    imageTypes: ['image/jpeg'],
    handOverLabel: 'Share',
    async pick(source) {
      picked.add(PICKED[source].name);
      return [fileOf(PICKED[source])];
    },
    openKept: async (id, facts) => (kept.has(id) ? fileOf(facts) : null),
    discardKept: async (id) => void kept.delete(id),
    clearTemporary: async (kind) => void (kind === 'picked' && picked.clear()),
  };
}

function reminders() {
  const system = {
    granted: 'undetermined',
    /** What the user will say when asked. */
    answer: 'granted',
    scheduled: [],
    tap: null,
    permission: async () => system.granted,
    askPermission: jest.fn(async () => (system.granted = system.answer)),
    reconcile: async (wanted) => void (system.scheduled = system.granted === 'granted' ? wanted : []),
    onOpen(listener) {
      system.tap = listener;
      if (system.launchingLink) listener(system.launchingLink);
      system.launchingLink = null;
      return () => (system.tap = null);
    },
  };
  return system;
}

/** A phone's services over memory, with what they hold laid open. */
export function createTestDevice() {
  const signal = { online: true, listener: null };

  return {
    signal,
    cache: textStore(),
    vault: textStore(),
    files: files(),
    reminders: reminders(),
    crashes: { setUser: jest.fn(), report: jest.fn() },
    vibrate: jest.fn(),
    watchOnline(listener) {
      signal.listener = listener;
      listener(signal.online);
      return () => (signal.listener = null);
    },
    PdfView: ({ file }) => <Text>The pages of {file.name}</Text>,
    DateInput: ({ label, value, disabled, onChange }) => (
      <TextInput aria-label={label} value={value} editable={!disabled} onChangeText={onChange} />
    ),
  };
}
