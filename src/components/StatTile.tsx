import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../theme/metrics';
import {useSurface} from './Card';
import {Icon, type IconName} from './Icon';
import {Caption, Text} from './Text';
import {Touch} from './Touch';

interface Props {
  icon: IconName;
  value: string;
  label: string;
  onPress?(): void;
}

export const StatTile = memo(function StatisticTile({
  icon,
  value,
  label,
  onPress,
}: Props) {
  const style = [useSurface(), styles.tile];
  const content = (
    <>
      <Icon name={icon} tone="action" />
      <Text variant="strong" centered>
        {value}
      </Text>
      <Caption centered>{label}</Caption>
    </>
  );
  return onPress ? (
    <Touch style={style} onPress={onPress}>
      {content}
    </Touch>
  ) : (
    <View accessible role="group" style={style}>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.sm,
    paddingVertical: 10,
  },
});
