import type { Topic } from '@docketwell/domain';
import type { Call } from '../../call';

/** Sends one hint for each topic after the work. One for each row would make open apps read again thousands of times. */
export async function withHintsGathered(call: Call, work: (call: Call) => Promise<void>): Promise<void> {
  const audiences = new Map<Topic, Set<string | null>>();
  await work({
    ...call,
    live: {
      disconnect: (id) => call.live.disconnect(id),
      hint(userIds, { topic }) {
        const audience = audiences.get(topic) ?? new Set();
        for (const id of userIds) audience.add(id);
        audiences.set(topic, audience);
      },
    },
  });
  for (const [topic, audience] of audiences) call.live.hint([...audience], { topic });
}
