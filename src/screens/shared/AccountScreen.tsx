import { countOf, ROLE_LABELS } from '@docketwell/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  Choices,
  Facts,
  Heading,
  IconTile,
  InitialsTile,
  Inline,
  Pill,
  RowCard,
  Stack,
} from '../../components/basics';
import { HeroScreen } from '../../components/layout';
import { useConfirm } from '../../components/sheets';
import { FILL } from '../../constants/layout';
import { ROLE_TINTS } from '../../constants/looks';
import { GAP } from '../../constants/theme';
import { useUploads } from '../../hooks/data/uploads';
import { useUser } from '../../hooks/useUser';
import { useApp } from '../../stores/context';
import { optionsFrom } from '../../utils/text';
import { MailChoices } from './MailChoices';

const THEMES = optionsFrom({ system: 'System', light: 'Light', dark: 'Dark' });

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const { session, preferences } = useApp();
  const { fullName, email, roles, managerName, timeZone } = useUser();
  const [waiting, confirm] = [useUploads().length, useConfirm()];

  async function signOut(): Promise<void> {
    const message = waiting
      ? `${countOf(waiting, 'file has', 'files have')} not been uploaded, and will be deleted from this device.`
      : 'Saved data, drafts and reminders are removed from this device.';
    if (
      await confirm({ title: 'Sign out?', message, confirm: 'Sign out', decline: 'Stay signed in', destructive: true })
    )
      await session.getState().signOut();
  }

  const hero = (
    <Stack>
      <Inline gap="md">
        <InitialsTile name={fullName} />
        <AppText role="heading" type="title" style={FILL}>
          {fullName}
        </AppText>
      </Inline>
      <Inline wrap>
        {roles.map((role) => (
          <Pill key={role} label={ROLE_LABELS[role]} tint={ROLE_TINTS[role]} />
        ))}
      </Inline>
    </Stack>
  );

  return (
    <HeroScreen hero={hero}>
      <Facts facts={{ 'E-mail': email, Manager: managerName, 'Office time zone': timeZone.replaceAll('_', ' ') }} />
      <RowCard
        leading={<IconTile icon="cloud-upload" tint={waiting ? 'amber' : 'teal'} />}
        title="Uploads"
        detail={waiting ? `${countOf(waiting, 'file')} waiting` : 'Nothing is waiting'}
        onPress={() => navigation.navigate('Uploads')}
      />
      <Heading title="Appearance" />
      <Choices
        label="Theme"
        layout="spread"
        options={THEMES}
        value={useStore(preferences).theme}
        onChange={(theme) => preferences.setState({ theme })}
      />
      <MailChoices />
      <Button label="Sign out" icon="log-out-outline" destructive style={{ marginTop: GAP.md }} onPress={signOut} />
    </HeroScreen>
  );
}
