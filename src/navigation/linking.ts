import { LINKS } from '@docketwell/domain';
import { getPathFromState, type LinkingOptions } from '@react-navigation/native';
import type { Routes } from '../types/routes';
import type { TableRow } from './screenTable';

export function linkingFor(screens: TableRow[]): LinkingOptions<Routes> {
  return {
    prefixes: ['docketwell://'],
    config: {
      // Puts Home under a screen that a link opens, so that Back has somewhere to go.
      initialRouteName: 'Tabs',
      screens: {
        ...Object.fromEntries(screens.map(({ name, path }) => [name, path])),
        Tabs: { screens: { Home: '', Agenda: LINKS.agenda, Inbox: '/inbox', Account: LINKS.account } },
      },
    },
    // A browser's history outlives the sign-in, so search words stay out of it.
    getPathFromState: (state, config) => getPathFromState(state, config).replace(/^(\/search)\?.*/, '$1'),
  };
}
