import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon, type IconName } from '@/components/icon/icon';
import type { ColorName } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createTimelineStyles } from './timeline.styles';

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'primary' },
  upcoming: { name: 'ellipse-outline', color: 'mutedText' },
  warning: { name: 'alert-circle', color: 'warning' },
  failed: { name: 'close-circle', color: 'danger' },
} as const satisfies Record<string, { name: IconName; color: ColorName }>;

export interface TimelineStep {
  key: string;
  title: string;
  subtitle?: string;
  state: keyof typeof MARKERS;
}

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const styles = useThemedStyles(createTimelineStyles);

  return (
    <View role="list">
      {steps.map((step, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View key={step.key} accessible role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <Icon {...MARKERS[step.state]} size={22} />
              {!isLast && <View style={[styles.line, step.state === 'done' && styles.doneLine]} />}
            </View>
            <View style={[styles.text, !isLast && styles.spacedText]}>
              <AppText weight="semibold">{step.title}</AppText>
              {step.subtitle ? (
                <AppText variant="secondary" color="mutedText">
                  {step.subtitle}
                </AppText>
              ) : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
