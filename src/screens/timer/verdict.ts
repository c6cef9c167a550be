import {bandOf} from '../../athletics/reaction';
import type {BadgeProps} from '../../components/Badge';
import type {MeasuredTrial} from '../../tasks/start/sequence';

export const verdictLooks = {
  elite: {icon: 'bolt', tone: 'success'},
  slow: {icon: 'hourglass-half', tone: 'accent'},
  false_start: {icon: 'flag', tone: 'danger'},
  no_motion: {icon: 'ban', tone: 'muted'},
  suppressed: {icon: 'volume-high', tone: 'muted'},
} as const satisfies Record<string, Omit<BadgeProps, 'label'>>;

export const verdictOf = ({state, reactionMs}: MeasuredTrial) =>
  state === 'valid' ? bandOf(reactionMs ?? 0) : state;
