import { AsyncLocalStorage } from 'node:async_hooks';
import { Sequelize } from 'sequelize';

export interface Transactions {
  /** Every query inside the work joins the transaction. So does a nested call. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs once the open transaction has committed, or at once outside one. */
  afterCommit(effect: () => void): void;
}

const sequelizeContext = new AsyncLocalStorage<Map<string, unknown>>();

Sequelize.useCLS({
  run: (work: () => void) => sequelizeContext.run(new Map(), work),
  bind: (work: () => void) => AsyncLocalStorage.bind(work),
  get: (key: string) => sequelizeContext.getStore()?.get(key),
  set: (key: string, value: unknown) => sequelizeContext.getStore()?.set(key, value),
});

export function transactionsOf(sequelize: Sequelize): Transactions {
  // Sequelize's own afterCommit also fires when the commit fails.
  const pendingEffects = new AsyncLocalStorage<(() => void)[]>();

  return {
    async transaction(work) {
      if (pendingEffects.getStore()) return work();
      const effects: (() => void)[] = [];
      const result = await pendingEffects.run(effects, () => sequelize.transaction(work));
      for (const effect of effects) effect();
      return result;
    },

    afterCommit(effect) {
      const effects = pendingEffects.getStore();
      if (effects) effects.push(effect);
      else effect();
    },
  };
}
