import {StyleSheet, View} from 'react-native';
import {space} from '../theme/metrics';
import {type Action, Button} from './Button';
import {useSurface} from './Card';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

const looks = {
  info: {ground: 'row', ink: 'action', icon: 'circle-info'},
  caution: {
    ground: 'cautionWash',
    ink: 'caution',
    icon: 'triangle-exclamation',
  },
  danger: {ground: 'dangerWash', ink: 'danger', icon: 'circle-exclamation'},
} as const;

interface Props {
  message: string;
  look?: keyof typeof looks;
  icon?: IconName;
  action?: Action;
}

export function Notice({message, look = 'caution', icon, action}: Props) {
  const {ground, ink, icon: usualIcon} = looks[look];
  const isAlert = look !== 'info';
  useAnnouncement(isAlert ? message : null);
  return (
    <View style={[useSurface(ground), styles.notice]}>
      <Row role={isAlert ? 'alert' : undefined}>
        <Icon name={icon ?? usualIcon} tone={ink} />
        <Text variant="note" grow>
          {message}
        </Text>
      </Row>
      {action && <Button look="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {padding: space.md, gap: space.sm},
});
