import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Blank } from '../../components/feedback';
import { Screen } from '../../components/layout';

export function NotFoundScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Not found">
      <Blank
        icon="compass"
        title="This link leads nowhere"
        detail="The page does not exist, or your roles do not include it."
        action={{ label: 'Go to Home', onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }) }}
      />
    </Screen>
  );
}
