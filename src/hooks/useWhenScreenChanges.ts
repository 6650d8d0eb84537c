import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/** For what lies above all screens, and yet belongs to one. */
export function useWhenScreenChanges(react: () => void): void {
  const navigation = use(NavigationContainerRefContext);
  const onChange = useEffectEvent(react);

  useEffect(() => {
    let screen = navigation?.getCurrentRoute()?.key;
    return navigation?.addListener('state', () => {
      const left = screen;
      screen = navigation.getCurrentRoute()?.key;
      if (left && left !== screen) onChange();
    });
  }, [navigation]);
}
