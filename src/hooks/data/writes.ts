import type { Topic } from '@docketwell/domain';
import { useMutation } from '@tanstack/react-query';
import { useWorkspace } from '../../stores/context';

type Write = (...args: never[]) => Promise<unknown>;

/** The named calls, each followed by a fresh read of the topic. A refusal counts too: it often means that the screen is behind. */
export function useWrites<Calls extends Record<Name, Write>, Name extends keyof Calls>(
  topic: Topic,
  calls: Calls,
  ...names: Name[]
): Pick<Calls, Name> {
  const { cache } = useWorkspace();
  const { mutateAsync } = useMutation({
    mutationFn: (write: () => Promise<unknown>) => write(),
    onSettled: () => void cache.outdate({ topic }),
  });
  const writes = names.map((name) => [name, (...args: never[]) => mutateAsync(() => calls[name](...args))]);
  return Object.fromEntries(writes) as Pick<Calls, Name>;
}
