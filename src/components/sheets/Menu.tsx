import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useShowSheet } from '../../hooks/useSheet';
import type { Action, Actions } from '../../types/ui';
import { IconButton } from '../basics';
import { SheetRow } from './OptionRows';
import { Sheet } from './Sheet';

const offered = (actions: Actions): Action[] => actions.filter((action) => !!action);

/** Shows the actions in a sheet, and resolves once the chosen one is done. */
export function useMenu(): (title: string, actions: Actions, detail?: string) => Promise<void> {
  const showSheet = useShowSheet();
  return async (title, actions, detail) => {
    const chosen = await showSheet<Action>((close) => (
      <Sheet title={title} detail={detail}>
        <View>
          {offered(actions).map((action) => (
            <SheetRow key={action.label} {...action} onPress={() => close(action)} />
          ))}
        </View>
      </Sheet>
    ));
    await chosen?.onPress();
  };
}

interface Props {
  title: string;
  actions: Actions;
  ground?: 'field' | 'none';
}

export function MenuButton({ title, actions, ground = 'none' }: Props): ReactElement | null {
  const showMenu = useMenu();
  if (offered(actions).length === 0) return null;
  const icon = ground === 'none' ? 'ellipsis-vertical' : 'ellipsis-horizontal';
  return (
    <IconButton label={`Actions for ${title}`} icon={icon} ground={ground} onPress={() => showMenu(title, actions)} />
  );
}
