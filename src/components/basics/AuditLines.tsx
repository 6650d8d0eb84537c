import type { AuditLine } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function AuditLines({ lines }: { lines: AuditLine[] }): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <Stack gap="sm">
      {lines.map(({ label, was, value }) => (
        <View key={label}>
          <AppText type="tag" tone="quiet">
            {label}
          </AppText>
          <AppText type="small" selectable>
            {value}
          </AppText>
          {was !== undefined && (
            <AppText type="small" tone="quiet" selectable>
              Was: {was}
            </AppText>
          )}
        </View>
      ))}
    </Stack>
  );
}
