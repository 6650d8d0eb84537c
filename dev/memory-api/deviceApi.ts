import { forbidden, hasRole, refuse, type Topic } from '@docketwell/domain';
import { promised } from '../../src/services/device/common/promised';
import type { Api, LiveListener } from '../../src/types/api';
import { meCalls } from './accounts/home';
import { createSignIn } from './accounts/signIn';
import { userCalls } from './accounts/users';
import { agendaCalls } from './agenda/agenda';
import { noticeCalls } from './agenda/notices';
import { auditCalls } from './audit';
import type { Moment, Route, Routes } from './call';
import { documentCalls } from './documents';
import { caseCalls } from './legal/cases';
import { keyDateCalls } from './legal/keyDates';
import { messageCalls } from './legal/messages';
import { procedureCalls } from './legal/procedures';
import { appointmentCalls } from './medical/appointments';
import { benefitCalls } from './medical/benefits';
import { leaveCalls } from './medical/leave';
import { providerCalls } from './medical/providers';
import type { Session } from './tables';

/** Like a trip through JSON, it shares no row and drops what is undefined. Unlike one, it lets a file's methods through. */
function overTheWire<Value>(value: Value): Value {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(overTheWire) as Value;
  const given = Object.entries(value).filter(([, part]) => part !== undefined);
  return Object.fromEntries(given.map(([name, part]) => [name, overTheWire(part)])) as Value;
}

/** `listeners` holds those of all the company's devices, each with its own API. */
export function createDeviceApi(moment: () => Moment, listeners: Map<LiveListener, Api>, session: Session | null): Api {
  const { auth, authenticate } = createSignIn(moment, session);

  function routeHinting(topics: Topic[]): Route {
    return (roles, handle) =>
      (...args) =>
        promised(() => {
          const call = authenticate();
          if (!hasRole(call.caller, ...roles)) refuse(forbidden());
          const answer = overTheWire(handle(call, ...overTheWire(args)));
          // A hint holds no content, so it can go to everybody.
          for (const [{ onHint }, owner] of listeners) if (owner !== api) topics.forEach((topic) => onHint({ topic }));
          return answer;
        });
  }
  const about = (...topics: Topic[]): Routes => ({ read: routeHinting([]), write: routeHinting(topics) });

  const api: Api = {
    auth,
    me: meCalls(about('accounts')),
    users: userCalls(about('accounts')),
    audit: auditCalls(about('accounts')),
    cases: caseCalls(about('legal')),
    procedures: procedureCalls(about('legal')),
    keyDates: keyDateCalls(about('legal')),
    messages: messageCalls(about('legal')),
    documents: documentCalls(about('legal', 'medical')),
    benefits: benefitCalls(about('medical')),
    providers: providerCalls(about('medical')),
    appointments: appointmentCalls(about('medical')),
    leave: leaveCalls(about('medical')),
    agenda: agendaCalls(about('inbox')),
    notices: noticeCalls(about('inbox')),
    listen(listener) {
      listeners.set(listener, api);
      listener.onConnect();
      return () => listeners.delete(listener);
    },
  };
  return api;
}
