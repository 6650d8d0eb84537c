import { CASE_SECTIONS, type CaseSection } from '@docketwell/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, CountBadge, Icon, Touchable } from '../../../components/basics';
import { GAP } from '../../../constants/theme';
import { usePalette } from '../../../hooks/useTheme';
import type { IconName } from '../../../types/ui';

const TABS: Record<CaseSection, { label: string; icon: IconName }> = {
  summary: { label: 'Summary', icon: 'information-circle-outline' },
  procedures: { label: 'Procedures', icon: 'git-commit-outline' },
  documents: { label: 'Documents', icon: 'document-outline' },
  messages: { label: 'Messages', icon: 'chatbubble-outline' },
};

interface Props {
  current: CaseSection;
  unreadMessages: number;
  onChange(section: CaseSection): void;
}

export function SectionTabs({ current, unreadMessages, onChange }: Props): ReactElement {
  const { primary, quiet } = usePalette();
  return (
    <View role="tablist" style={styles.tabs}>
      {CASE_SECTIONS.map((section) => {
        const selected = section === current;
        const color = selected ? primary : quiet;
        return (
          <Touchable
            key={section}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(section)}
            style={[styles.tab, selected && { borderBottomColor: primary }]}
          >
            <Icon name={TABS[section].icon} size={18} color={color} />
            <AppText type="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {TABS[section].label}
            </AppText>
            {section === 'messages' && (
              <View style={styles.badge}>
                <CountBadge count={unreadMessages} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginHorizontal: -GAP.gutter, marginTop: -GAP.xs, marginBottom: -15 },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: GAP.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  badge: { position: 'absolute', top: 0, left: '50%', marginLeft: 5 },
});
