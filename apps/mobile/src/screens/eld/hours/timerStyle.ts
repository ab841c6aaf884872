import type { IconName } from '../../../components/Icon';
import { getTimerLevel, type TimerLevel } from '../../../domain/hours/firstLimit';
import type { HoursOfService } from '../../../domain/hours/hoursOfService';
import type { HoursRule } from '../../../domain/hours/limits';
import { formatTimer } from '../../../domain/hours/text/durationText';
import { TIMER_LABELS } from '../../../domain/hours/text/ruleText';
import type { ColorName } from '../../../theme/colors';

export const MAIN_RULES: readonly HoursRule[] = ['DRIVE_11', 'WINDOW_14', 'CYCLE'];
export const ALL_RULES: readonly HoursRule[] = [...MAIN_RULES, 'BREAK_30'];

interface TimerStyle {
  tone: 'accent' | 'warning' | 'danger';
  textColor: ColorName;
  /** Conveys the level without color. */
  icon: IconName;
}

export const TIMER_STYLES: Record<TimerLevel, TimerStyle> = {
  normal: { tone: 'accent', textColor: 'text', icon: 'steering' },
  warning: { tone: 'warning', textColor: 'warning', icon: 'alert-outline' },
  expired: { tone: 'danger', textColor: 'danger', icon: 'alert-octagon-outline' },
};

export function getTimerStyle(remainingMs: number): TimerStyle {
  return TIMER_STYLES[getTimerLevel(remainingMs)];
}

export function getTimerStat(
  hours: HoursOfService,
  rule: HoursRule,
): { label: string; value: string; color: ColorName } {
  const { remainingMs } = hours.timers[rule];
  return {
    label: TIMER_LABELS[rule],
    value: formatTimer(remainingMs),
    color: getTimerStyle(remainingMs).textColor,
  };
}
